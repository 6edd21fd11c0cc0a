import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/theme";

/** A centred column that stays clear of side cutouts in landscape. */
const ContentColumn = ({ style, children }) => {
    const { left, right } = useSafeAreaInsets();
    const padding = {
        paddingLeft: SCREEN_MARGIN + left,
        paddingRight: SCREEN_MARGIN + right
    };
    return <View style={[styles.column, padding, style]}>{children}</View>;
};

const styles = StyleSheet.create({
    column: {
        width: "100%",
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: "center",
        gap: CARD_GAP
    }
});

export default ContentColumn;
