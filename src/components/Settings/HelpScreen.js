import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import ButtonRow from "@/components/Common/ButtonRow";
import Card from "@/components/Common/Card";
import ListRow from "@/components/Common/ListRow";
import Screen from "@/components/Common/Screen";
import { openBatterySettings } from "@/state/commands/prompts";

const TOPICS = [
    {
        icon: "layers-off-outline",
        title: "What Android does not tint",
        description:
            "The lock screen, the notification shade, the keyboard and the system bar icons sit above the filter. Android’s Settings and permission prompts hide it for a moment. Lowering system brightness dims them all."
    },
    {
        icon: "gesture-tap",
        title: "An app ignores my taps",
        description:
            "Some banking and installer screens refuse taps while anything is drawn over them. Turn the filter off from the notification, and on again afterwards."
    },
    {
        icon: "cellphone-screenshot",
        title: "Screenshots are tinted",
        description: "They capture the filter too. Turn it off first for true colours."
    }
];

const HelpScreen = () => {
    const dispatch = useDispatch();
    return (
        <Screen title="Help" hasBackButton>
            {TOPICS.map((topic) => (
                <Card key={topic.title}>
                    <ListRow {...topic} />
                </Card>
            ))}
            <Card>
                <ListRow
                    icon="battery-alert-variant-outline"
                    title="The schedule did not run"
                    description="A “Restricted” battery setting stops Duskpane’s alarms, as do some phones’ own power savers. Set its battery use to “Optimised” or “Unrestricted”. After a restart, the filter returns at the first unlock."
                />
                <ButtonRow style={styles.actions}>
                    <Button
                        mode="contained-tonal"
                        onPress={() => dispatch(openBatterySettings())}
                    >
                        Battery settings
                    </Button>
                </ButtonRow>
            </Card>
        </Screen>
    );
};

const styles = StyleSheet.create({
    actions: { padding: 12, paddingTop: 0 }
});

export default HelpScreen;
