import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import Button from "./Button";
import Card from "./Card";
import Icon from "./Icon";

const Banner = ({ icon, text, actionLabel, onAction, isError = false }) => {
    const { colors } = useTheme();
    const backgroundColor = isError ? colors.errorContainer : colors.secondaryContainer;
    const color = isError ? colors.onErrorContainer : colors.onSecondaryContainer;
    return (
        <Card style={[styles.banner, { backgroundColor }]}>
            <View style={styles.message}>
                <Icon name={icon} color={color} />
                <Text
                    accessibilityLiveRegion="polite"
                    variant="bodyMedium"
                    style={[styles.text, { color }]}
                >
                    {text}
                </Text>
            </View>
            {actionLabel && (
                <Button textColor={color} onPress={onAction}>
                    {actionLabel}
                </Button>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        paddingHorizontal: 8,
        paddingVertical: 4
    },
    message: {
        flexGrow: 1,
        flexBasis: 190,
        flexDirection: "row",
        alignItems: "center",
        gap: 16,
        padding: 8
    },
    text: { flex: 1 }
});

export default Banner;
