import range from "lodash/range";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Common/Card";
import Slider from "@/components/Common/Slider/Slider";
import SupportingText from "@/components/Common/SupportingText";
import { adjustTint } from "@/state/commands/custom";
import { selectActiveValues, selectTint } from "@/state/selectors";
import { VALUE_RANGES } from "@/utils/filterValues";
import { formatRgb, getBlackBodyRgb } from "@/utils/tint";

const { min: minKelvin, max: maxKelvin } = VALUE_RANGES.colorTempK;
const COLOR_GRADIENT = range(minKelvin, maxKelvin + 1, 750).map((kelvin) =>
    formatRgb(getBlackBodyRgb(kelvin))
);

const TintSlider = ({ field, ...props }) => {
    const dispatch = useDispatch();
    const currentValue = useSelector((state) => selectActiveValues(state)[field]);
    return (
        <Slider
            range={VALUE_RANGES[field]}
            value={currentValue}
            onChange={(value, isContinuation) =>
                dispatch(adjustTint({ field, value, isContinuation }))
            }
            {...props}
        />
    );
};

const CapNote = () =>
    useSelector((state) => selectTint(state).isCapped) && (
        <SupportingText
            accessibilityLiveRegion="polite"
            variant="bodySmall"
            style={styles.note}
        >
            Limit reached. Lowering system brightness goes darker.
        </SupportingText>
    );

const TintCard = () => (
    <Card style={styles.card}>
        <TintSlider
            field="colorTempK"
            label="Colour"
            unit="K"
            gradient={COLOR_GRADIENT}
        />
        <TintSlider field="intensityPct" label="Intensity" unit="%" />
        <TintSlider field="dimPct" label="Dim" unit="%" />
        <CapNote />
    </Card>
);

const styles = StyleSheet.create({
    card: { paddingVertical: 8 },
    note: { paddingHorizontal: 16, paddingVertical: 6 }
});

export default TintCard;
