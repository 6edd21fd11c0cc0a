import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector, useStore } from "react-redux";

import Button from "@/components/Common/Button";
import ButtonRow from "@/components/Common/ButtonRow";
import TextDialog from "@/components/Common/TextDialog";
import { swapPreviousCustom } from "@/state/commands/custom";
import { showSnackbar } from "@/state/commands/messages";
import { saveProfile } from "@/state/commands/profiles";
import { selectActiveValues, selectIsProfileListFull } from "@/state/selectors";
import { formatLevels } from "@/utils/filterValues";
import { PROFILE_LIMIT_MESSAGE } from "@/utils/profiles";

const CustomActions = () => {
    const dispatch = useDispatch();
    const store = useStore();
    const hasPrevious = useSelector((state) => state.custom.previous !== null);
    // Captured when the dialog opens, because a schedule may change the selection meanwhile.
    const [valuesToSave, setValuesToSave] = useState(null);

    function openSaveDialog() {
        const state = store.getState();
        if (selectIsProfileListFull(state)) dispatch(showSnackbar(PROFILE_LIMIT_MESSAGE));
        else setValuesToSave(selectActiveValues(state));
    }

    return (
        <>
            <ButtonRow>
                {hasPrevious && (
                    <Button
                        icon="history"
                        style={styles.pairedButton}
                        onPress={() => dispatch(swapPreviousCustom())}
                    >
                        Previous Custom
                    </Button>
                )}
                <Button
                    mode="contained"
                    icon="plus"
                    style={hasPrevious && styles.pairedButton}
                    onPress={openSaveDialog}
                >
                    Save as profile
                </Button>
            </ButtonRow>
            {valuesToSave && (
                <TextDialog
                    title="Save as profile"
                    label="Profile name"
                    hint={`${valuesToSave.colorTempK} K · ${formatLevels(valuesToSave)}`}
                    onSubmit={(name) => dispatch(saveProfile(name, valuesToSave))}
                    onDismiss={() => setValuesToSave(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    pairedButton: { flexGrow: 1 }
});

export default CustomActions;
