import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { TOUCH_TARGET } from "@/theme";

import { useSliderGesture } from "./useSliderGesture";

const SliderTrack = ({ range, gradient, thumbValue, ...callbacks }) => {
    const { colors } = useTheme();
    const trackWidth = useSharedValue(0);
    const gesture = useSliderGesture({ range, trackWidth, thumbValue, ...callbacks });
    const { min, max } = range;
    const positionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: ((thumbValue.get() - min) / (max - min)) * trackWidth.get() }
        ]
    }));
    const activeColor = { backgroundColor: colors.primary };

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                style={styles.touchArea}
                onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}
            >
                <View
                    style={[styles.track, { backgroundColor: colors.secondaryContainer }]}
                >
                    {gradient ? (
                        <LinearGradient
                            colors={gradient}
                            start={[0, 0]}
                            end={[1, 0]}
                            style={StyleSheet.absoluteFill}
                        />
                    ) : (
                        <Animated.View
                            style={[styles.fill, activeColor, positionStyle]}
                        />
                    )}
                </View>
                <Animated.View
                    style={[
                        styles.thumbGap,
                        { backgroundColor: colors.surfaceContainer },
                        positionStyle
                    ]}
                >
                    <View style={[styles.thumb, activeColor]} />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    touchArea: { height: TOUCH_TARGET, justifyContent: "center" },
    track: { height: 16, borderRadius: 8, overflow: "hidden" },
    fill: { width: "100%", height: "100%", left: "-100%" },
    thumbGap: { position: "absolute", left: -7, paddingHorizontal: 5 },
    thumb: { width: 4, height: 38, borderRadius: 2 }
});

export default memo(SliderTrack);
