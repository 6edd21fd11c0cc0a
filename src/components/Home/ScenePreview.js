import { LinearGradient } from "expo-linear-gradient";
import { Image, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ContentColumn from "@/components/Common/ContentColumn";
import { SCENE_COLORS } from "@/theme/colors";

import BlueReadout from "./BlueReadout";
import FilterStatus from "./FilterStatus";
import FilterToggle from "./FilterToggle";
import PreviewTint from "./PreviewTint";

const MAX_HEIGHT = 264;
// Keeps the profile selector in view in landscape.
const MAX_WINDOW_FRACTION = 0.36;
const SCRIM_HEIGHT = 155;

const ScenePreview = () => {
    const insets = useSafeAreaInsets();
    const { height, fontScale } = useWindowDimensions();
    const minHeight = Math.min(MAX_HEIGHT, height * MAX_WINDOW_FRACTION);
    const scrimStart = Math.max(0, 1 - (SCRIM_HEIGHT * fontScale) / minHeight);
    return (
        <View style={[styles.scene, { paddingTop: insets.top }]}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Image
                    source={require("../../../assets/scene.webp")}
                    style={styles.image}
                />
                <PreviewTint />
                <LinearGradient
                    colors={SCENE_COLORS.scrim}
                    locations={[scrimStart, 1]}
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <ContentColumn style={[styles.content, { minHeight }]}>
                <BlueReadout />
                <View style={styles.controls}>
                    <FilterStatus />
                    <FilterToggle />
                </View>
            </ContentColumn>
        </View>
    );
};

const styles = StyleSheet.create({
    scene: {
        borderBottomLeftRadius: 28,
        borderBottomRightRadius: 28,
        overflow: "hidden"
    },
    image: { width: "100%", height: "100%" },
    content: {
        paddingTop: 16,
        paddingBottom: 20,
        justifyContent: "space-between"
    },
    controls: {
        flexDirection: "row",
        alignItems: "flex-end",
        gap: 8,
        paddingLeft: 8,
        paddingRight: 4
    }
});

export default ScenePreview;
