import { ScrollView, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH } from "@/theme";

import IconButton from "./IconButton";
import ListRow from "./ListRow";
import ModalLayer from "./ModalLayer";

/** A bottom sheet. `items` are ListRow props; `isChoice` makes them a radio group. */
const ActionSheet = ({ title, items, isChoice = false, onDismiss }) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    return (
        <ModalLayer label={title} onDismiss={onDismiss}>
            <View
                style={[
                    styles.sheet,
                    {
                        backgroundColor: colors.surfaceContainerHigh,
                        paddingBottom: insets.bottom
                    }
                ]}
            >
                <View style={styles.header}>
                    <Text role="heading" variant="titleMedium" style={styles.title}>
                        {title}
                    </Text>
                    <IconButton icon="close" label="Close" onPress={onDismiss} />
                </View>
                <ScrollView contentContainerStyle={styles.items}>
                    <View
                        role={isChoice ? "radiogroup" : "menu"}
                        aria-label={title}
                        collapsable={false}
                    >
                        {items.map(({ id, onPress, ...item }) => (
                            <ListRow
                                key={id ?? item.title}
                                role={isChoice ? "radio" : "menuitem"}
                                onPress={() => {
                                    onDismiss();
                                    onPress();
                                }}
                                {...item}
                            />
                        ))}
                    </View>
                </ScrollView>
            </View>
        </ModalLayer>
    );
};

const styles = StyleSheet.create({
    sheet: {
        marginTop: "auto",
        alignSelf: "center",
        width: "100%",
        maxWidth: MAX_CONTENT_WIDTH,
        maxHeight: "85%",
        borderTopLeftRadius: 28,
        borderTopRightRadius: 28
    },
    header: {
        flexDirection: "row",
        alignItems: "center",
        paddingTop: 12,
        paddingLeft: 24,
        paddingRight: 12
    },
    title: { flex: 1, textAlign: "left" },
    items: { padding: 8, paddingTop: 2 }
});

export default ActionSheet;
