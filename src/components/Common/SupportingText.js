import { Text, useTheme } from "react-native-paper";

const SupportingText = ({ isError = false, style, ...props }) => {
    const { colors } = useTheme();
    return (
        <Text
            variant="bodyMedium"
            role={isError ? "alert" : undefined}
            accessibilityLiveRegion={isError ? "polite" : undefined}
            style={[{ color: isError ? colors.error : colors.onSurfaceVariant }, style]}
            {...props}
        />
    );
};

export default SupportingText;
