import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Common/Card";
import ListRow from "@/components/Common/ListRow";
import PermissionBanner from "@/components/Common/PermissionBanner";
import Screen from "@/components/Common/Screen";
import SegmentedControl from "@/components/Common/SegmentedControl";
import Slider from "@/components/Common/Slider/Slider";
import { setScheduleMode } from "@/state/commands/prompts";
import { scheduleChanged } from "@/state/slices/schedule";
import { FADE_RANGE } from "@/utils/scheduleEvents";

import CustomTimesCard from "./CustomTimesCard";
import LocationCard from "./LocationCard";
import ScheduleProfileCard from "./ScheduleProfileCard";
import SunTimesCard from "./SunTimesCard";

const MODE_LABELS = { off: "Off", custom: "Custom times", sun: "Sun" };

const FadeCard = () => {
    const dispatch = useDispatch();
    const value = useSelector((state) => state.schedule.fadeSeconds);
    return (
        <Card style={styles.fadeCard}>
            <Slider
                label="Fade"
                unit="s"
                range={FADE_RANGE}
                value={value}
                onChange={(fadeSeconds) => dispatch(scheduleChanged({ fadeSeconds }))}
            />
        </Card>
    );
};

const ScheduleScreen = () => {
    const dispatch = useDispatch();
    const mode = useSelector((state) => state.schedule.mode);
    return (
        <Screen title="Schedule">
            <SegmentedControl
                label="Schedule mode"
                labels={MODE_LABELS}
                value={mode}
                onChange={(nextMode) => dispatch(setScheduleMode(nextMode))}
            />
            {mode === "off" ? (
                <Card>
                    <ListRow
                        icon="gesture-tap"
                        title="You switch the filter yourself"
                        description="Pick a schedule above and it will fade in and out on its own, even with the app closed."
                    />
                </Card>
            ) : (
                <>
                    <PermissionBanner name="overlay" />
                    <PermissionBanner name="alarms" />
                </>
            )}
            {mode === "custom" && <CustomTimesCard />}
            {mode === "sun" && <SunTimesCard />}
            {mode === "sun" && <LocationCard />}
            <FadeCard />
            <ScheduleProfileCard />
        </Screen>
    );
};

const styles = StyleSheet.create({
    fadeCard: { paddingVertical: 8 }
});

export default ScheduleScreen;
