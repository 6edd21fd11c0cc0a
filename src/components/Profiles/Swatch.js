import { Image, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { computeTint, formatRgb } from "@/utils/tint";

const SIZE = 68;

const Swatch = ({ values }) => {
    const maxAlpha = useSelector((state) => state.session.maxAlpha);
    const { alpha, rgb } = computeTint(values, maxAlpha);
    return (
        <View aria-hidden style={styles.swatch}>
            <Image
                source={require("../../../assets/scene-thumbnail.webp")}
                style={styles.image}
            />
            <View
                style={[
                    StyleSheet.absoluteFill,
                    { backgroundColor: formatRgb(rgb), opacity: alpha }
                ]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    swatch: { width: SIZE, borderRadius: 14, overflow: "hidden", pointerEvents: "none" },
    image: { width: SIZE, height: SIZE }
});

export default Swatch;
