import { router } from "expo-router";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useDispatch, useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import Touchable from "@/components/Common/Touchable";
import { useTransitionStyle } from "@/hooks/useTransitionStyle";
import { setFilterEnabled } from "@/state/commands/prompts";
import { SCENE_COLORS } from "@/theme/colors";

const SIZE = 88;

const FilterToggle = () => {
    const dispatch = useDispatch();
    const isEnabled = useSelector((state) => state.filter.enabled);
    const transition = useTransitionStyle(
        "backgroundColor",
        "borderColor",
        "borderRadius"
    );
    const shape = { borderRadius: isEnabled ? 28 : SIZE / 2 };

    function toggleFilter() {
        const isAccepted = dispatch(setFilterEnabled(!isEnabled));
        if (!isAccepted) router.navigate("/permissions");
    }

    return (
        <Touchable
            role="switch"
            aria-label="Filter"
            aria-checked={isEnabled}
            style={shape}
            onPress={toggleFilter}
        >
            <Animated.View
                style={[
                    styles.face,
                    isEnabled ? styles.on : styles.off,
                    shape,
                    transition
                ]}
            >
                <Icon
                    name="power"
                    size={40}
                    color={isEnabled ? SCENE_COLORS.onToggleOn : SCENE_COLORS.onToggleOff}
                />
            </Animated.View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    face: {
        width: SIZE,
        height: SIZE,
        borderWidth: 2,
        alignItems: "center",
        justifyContent: "center"
    },
    on: { backgroundColor: SCENE_COLORS.toggleOn, borderColor: SCENE_COLORS.toggleOn },
    off: {
        backgroundColor: SCENE_COLORS.toggleOff,
        borderColor: SCENE_COLORS.onToggleOff
    }
});

export default FilterToggle;
