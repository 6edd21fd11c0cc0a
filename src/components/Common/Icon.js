import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "react-native-paper";

const Icon = ({ name, size = 24, color }) => {
    const { colors } = useTheme();
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={color ?? colors.onSurfaceVariant}
        />
    );
};

export default Icon;
