import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Animated from "react-native-reanimated";

import { useTransitionStyle } from "@/hooks/useTransitionStyle";

import ListRow from "./ListRow";

// Paper's Switch is not Material 3, so the track and thumb are drawn here.
const SwitchRow = ({ value, onChange, ...props }) => {
    const { colors } = useTheme();
    const transition = useTransitionStyle("backgroundColor", "borderColor", "transform");
    const trackStyle = {
        backgroundColor: value ? colors.primary : colors.surfaceContainerHighest,
        borderColor: value ? colors.primary : colors.outline,
        opacity: props.disabled ? 0.38 : 1
    };
    const thumbStyle = {
        backgroundColor: value ? colors.onPrimary : colors.outline,
        transform: [{ translateX: value ? 22 : 2 }, { scale: value ? 1 : 0.67 }]
    };

    return (
        <ListRow
            role="switch"
            aria-checked={value}
            aria-label={props.title}
            accessibilityHint={props.description}
            onPress={() => onChange(!value)}
            {...props}
        >
            <Animated.View style={[styles.track, trackStyle, transition]}>
                <Animated.View style={[styles.thumb, thumbStyle, transition]} />
            </Animated.View>
        </ListRow>
    );
};

const styles = StyleSheet.create({
    track: {
        width: 52,
        height: 32,
        borderRadius: 16,
        borderWidth: 2,
        justifyContent: "center"
    },
    thumb: { width: 24, height: 24, borderRadius: 12 }
});

export default SwitchRow;
