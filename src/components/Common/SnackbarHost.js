import { useIsFocused } from "expo-router";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import { dismissSnackbar } from "@/state/commands/messages";
import { undoChanges } from "@/state/commands/undo";
import { SCREEN_MARGIN, TOUCH_TARGET } from "@/theme";

const DURATION_MS = 5000;

/** Shows the current snackbar `bottomOffset` above the bottom of its parent. */
const SnackbarHost = ({ bottomOffset }) => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const snackbar = useSelector((state) => state.session.snackbar);
    if (!snackbar || !isFocused) return null;

    const undoAction = {
        label: "Undo",
        contentStyle: styles.action,
        onPress: () => dispatch(undoChanges())
    };
    return (
        <Snackbar
            // A new key restarts the timer.
            key={snackbar.id}
            visible
            duration={DURATION_MS}
            action={snackbar.undoEntries.length > 0 ? undoAction : undefined}
            style={styles.snackbar}
            wrapperStyle={{ paddingBottom: bottomOffset }}
            onDismiss={() => dispatch(dismissSnackbar(snackbar.id))}
        >
            {snackbar.text}
        </Snackbar>
    );
};

const styles = StyleSheet.create({
    snackbar: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12, borderRadius: 8 },
    action: { minHeight: TOUCH_TARGET }
});

export default SnackbarHost;
