import Constants from "expo-constants";
import { router } from "expo-router";
import { Image, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import ListRow from "@/components/Common/ListRow";
import Screen from "@/components/Common/Screen";
import SectionTitle from "@/components/Common/SectionTitle";
import SegmentedControl from "@/components/Common/SegmentedControl";
import SwitchRow from "@/components/Common/SwitchRow";
import { useIsDenied } from "@/hooks/useIsDenied";
import { selectIsDenied } from "@/state/selectors";
import { settingsChanged } from "@/state/slices/settings";

const THEME_LABELS = { system: "System", light: "Light", dark: "Dark" };

const selectDeniedCount = (state) =>
    Object.keys(state.session.permissions).filter((name) => selectIsDenied(state, name))
        .length;

const LinkRow = ({ href, ...props }) => (
    <ListRow onPress={() => router.navigate(href)} {...props}>
        <Icon name="chevron-right" />
    </ListRow>
);

const SettingsScreen = () => {
    const dispatch = useDispatch();
    const settings = useSelector((state) => state.settings);
    const deniedCount = useSelector(selectDeniedCount);
    const areNotificationsDenied = useIsDenied("notifications");

    return (
        <Screen title="Settings">
            <Card>
                <SwitchRow
                    icon="bell-outline"
                    title="Notification always shown"
                    description={
                        areNotificationsDenied
                            ? "Shown once notifications are allowed"
                            : "Stays while the filter is off"
                    }
                    value={settings.notificationAlways}
                    onChange={(notificationAlways) =>
                        dispatch(settingsChanged({ notificationAlways }))
                    }
                />
                <LinkRow
                    href="/permissions"
                    icon="shield-check-outline"
                    title="Permissions"
                    description={
                        deniedCount === 0 ? "All allowed" : `${deniedCount} not allowed`
                    }
                />
            </Card>
            <SectionTitle>Theme</SectionTitle>
            <SegmentedControl
                label="Theme"
                labels={THEME_LABELS}
                value={settings.theme}
                onChange={(theme) => dispatch(settingsChanged({ theme }))}
            />
            <SectionTitle>About</SectionTitle>
            <Card style={styles.about}>
                <ListRow
                    icon={
                        <Image
                            aria-hidden
                            source={require("../../../assets/icon.png")}
                            style={styles.appIcon}
                        />
                    }
                    title="Duskpane"
                    description={`Version ${Constants.expoConfig.version} · No ads, no network`}
                />
                <LinkRow
                    href="/help"
                    icon="help-circle-outline"
                    title="Help"
                    description="What Android does not tint"
                />
                <LinkRow
                    href="/licence"
                    icon="scale-balance"
                    title="Licence"
                    description="Apache-2.0"
                />
            </Card>
        </Screen>
    );
};

const styles = StyleSheet.create({
    about: { paddingVertical: 4 },
    appIcon: { width: 56, height: 56, borderRadius: 16 }
});

export default SettingsScreen;
