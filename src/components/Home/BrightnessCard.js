import { router } from "expo-router";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import ButtonRow from "@/components/Common/ButtonRow";
import Card from "@/components/Common/Card";
import Slider from "@/components/Common/Slider/Slider";
import SwitchRow from "@/components/Common/SwitchRow";
import { useIsDenied } from "@/hooks/useIsDenied";
import { adjustBrightness } from "@/state/commands/custom";
import { selectActiveValues } from "@/state/selectors";
import { VALUE_RANGES } from "@/utils/filterValues";

const TargetSlider = ({ activeId }) => {
    const dispatch = useDispatch();
    const target = useSelector((state) => selectActiveValues(state).targetBrightnessPct);
    // A drag keeps editing the profile on which it began.
    const editedIdRef = useRef(activeId);

    function changeTarget(targetBrightnessPct, isContinuation) {
        if (!isContinuation) editedIdRef.current = activeId;
        dispatch(adjustBrightness(editedIdRef.current, { targetBrightnessPct }));
    }

    return (
        <View style={styles.slider}>
            <Slider
                label="Target brightness"
                unit="%"
                range={VALUE_RANGES.targetBrightnessPct}
                value={target}
                onChange={changeTarget}
            />
        </View>
    );
};

const BrightnessCard = () => {
    const dispatch = useDispatch();
    const isDenied = useIsDenied("settings");
    const activeId = useSelector((state) => state.filter.activeProfileId);
    const isLowering = useSelector((state) => selectActiveValues(state).lowerBrightness);

    return (
        <Card>
            <SwitchRow
                icon="brightness-6"
                title="Lower system brightness"
                description={
                    isDenied
                        ? "Needs permission to modify system settings"
                        : "For this profile"
                }
                value={isLowering}
                disabled={isDenied}
                onChange={(lowerBrightness) =>
                    dispatch(adjustBrightness(activeId, { lowerBrightness }))
                }
            />
            {isDenied && (
                <ButtonRow style={styles.hint}>
                    <Button onPress={() => router.navigate("/permissions")}>
                        Open Permissions
                    </Button>
                </ButtonRow>
            )}
            {!isDenied && isLowering && <TargetSlider activeId={activeId} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    slider: { paddingBottom: 8 },
    hint: { marginTop: -12, padding: 4 }
});

export default BrightnessCard;
