import { StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";

const SectionTitle = ({ children }) => {
    const { colors } = useTheme();
    return (
        <Text
            role="heading"
            aria-level={2}
            variant="titleSmall"
            style={[styles.title, { color: colors.primary }]}
        >
            {children}
        </Text>
    );
};

const styles = StyleSheet.create({
    title: { marginTop: 8, marginHorizontal: 4 }
});

export default SectionTitle;
