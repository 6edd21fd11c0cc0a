import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useIsCompact } from "@/hooks/useIsCompact";
import { CARD_RADIUS } from "@/theme";

import Icon from "./Icon";
import SupportingText from "./SupportingText";
import Touchable from "./Touchable";

/** `children` are drawn at the trailing edge. With `onPress`, the whole row is a target. */
const ListRow = ({ icon, title, description, children, ...props }) => {
    const Container = props.onPress ? Touchable : View;
    const isCompact = useIsCompact();
    return (
        <Container style={[styles.row, isCompact && styles.compactRow]} {...props}>
            {typeof icon === "string" ? <Icon name={icon} /> : icon}
            <View style={[styles.texts, isCompact && styles.compactTexts]}>
                <Text variant="bodyLarge" style={styles.text}>
                    {title}
                </Text>
                {description && (
                    <SupportingText style={styles.text}>{description}</SupportingText>
                )}
            </View>
            {children}
        </Container>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: 16,
        minHeight: 56,
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: CARD_RADIUS
    },
    texts: { flex: 1 },
    // A trailing control that no longer fits beside the text moves below it.
    compactRow: { flexWrap: "wrap", justifyContent: "flex-end", gap: 8 },
    compactTexts: { minWidth: "72%" },
    text: { textAlign: "left" }
});

export default ListRow;
