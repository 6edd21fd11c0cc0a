import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import Button from "@/components/Common/Button";
import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import ListRow from "@/components/Common/ListRow";
import Screen from "@/components/Common/Screen";
import SectionTitle from "@/components/Common/SectionTitle";
import SupportingText from "@/components/Common/SupportingText";
import { useIsDenied } from "@/hooks/useIsDenied";
import { OVERLAY_PERMISSION_MESSAGE } from "@/state/commands/power";
import { setFilterEnabled } from "@/state/commands/prompts";

import PermissionRow from "./PermissionRow";

const PermissionsScreen = () => {
    const dispatch = useDispatch();
    const isOverlayDenied = useIsDenied("overlay");
    const isEnabled = useSelector((state) => state.filter.enabled);

    function turnOnFilter() {
        const isAccepted = dispatch(setFilterEnabled(true));
        if (isAccepted) router.dismissTo("/");
    }

    return (
        <Screen title="Permissions" hasBackButton>
            {isOverlayDenied && (
                <Banner icon="information-outline" text={OVERLAY_PERMISSION_MESSAGE} />
            )}
            <SectionTitle>Required</SectionTitle>
            <Card>
                <PermissionRow
                    isRequired
                    name="overlay"
                    icon="layers-outline"
                    title="Draw over other apps"
                    purpose={
                        isOverlayDenied
                            ? "Pick Duskpane in the list that opens"
                            : "Lays the filter over the screen"
                    }
                />
            </Card>
            {!isOverlayDenied && !isEnabled && (
                <Button mode="contained" icon="power" onPress={turnOnFilter}>
                    Turn on filter
                </Button>
            )}
            <SectionTitle>Optional</SectionTitle>
            <Card>
                <PermissionRow
                    name="settings"
                    icon="brightness-6"
                    title="Modify system settings"
                    purpose="Lowers the backlight"
                />
                <PermissionRow
                    name="location"
                    icon="map-marker-outline"
                    title="Approximate location"
                    purpose="For sunset times; stays on this phone"
                />
                <PermissionRow
                    name="notifications"
                    icon="bell-outline"
                    title="Notifications"
                    purpose="Quick controls"
                />
                <PermissionRow
                    name="alarms"
                    icon="alarm"
                    title="Alarms and reminders"
                    purpose="Switches on the minute"
                />
            </Card>
            <Card>
                <ListRow
                    icon="restart"
                    title="Run at startup"
                    description="Brings the filter back after a restart. Always on."
                >
                    <Icon name="information-outline" />
                </ListRow>
            </Card>
            {isOverlayDenied && (
                <SupportingText style={styles.footnote}>
                    Is Android’s switch greyed out? Open Duskpane’s App info and choose
                    “Allow restricted settings” in its menu. Android Go phones cannot draw
                    over other apps.
                </SupportingText>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    footnote: { margin: 4 }
});

export default PermissionsScreen;
