import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import ButtonRow from "@/components/Common/ButtonRow";
import Card from "@/components/Common/Card";
import ListRow from "@/components/Common/ListRow";
import SupportingText from "@/components/Common/SupportingText";
import TextDialog from "@/components/Common/TextDialog";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useIsDenied } from "@/hooks/useIsDenied";
import { setManualLocation } from "@/state/commands/location";
import { requestLocationUpdate } from "@/state/commands/prompts";
import { selectHasZoneChanged, selectIsDenied } from "@/state/selectors";
import { formatCoordinates, parseCoordinates } from "@/utils/coordinates";
import { formatAge } from "@/utils/localTime";
import { hasCoordinates } from "@/utils/sun";

const FAILURE_TEXTS = {
    denied: "Location is not allowed. Allow it, or enter coordinates.",
    timeout: "Finding your location took too long. Try again, or enter coordinates.",
    unavailable:
        "Could not get your location. Check that Location is on, or enter coordinates."
};

function selectWarning(state) {
    const { locationFailure } = state.session;
    const isResolved = locationFailure === "denied" && !selectIsDenied(state, "location");
    if (locationFailure && !isResolved) return FAILURE_TEXTS[locationFailure];
    return selectHasZoneChanged(state)
        ? "Your time zone changed. Update your location to keep these times right."
        : null;
}

function describeLocation(sun, now) {
    if (!hasCoordinates(sun)) {
        return {
            title: "Location needed for sunset times",
            description: "A rough position is enough, and it stays on this phone."
        };
    }
    return {
        title: formatCoordinates(sun),
        description:
            sun.locationUpdatedAt &&
            `Updated ${formatAge(Date.parse(sun.locationUpdatedAt), now)}`
    };
}

const LocationCard = () => {
    const dispatch = useDispatch();
    const sun = useSelector((state) => state.sun);
    const warning = useSelector(selectWarning);
    const isLocating = useSelector((state) => state.session.locationRequestId !== null);
    const isDenied = useIsDenied("location");
    const now = useCurrentMinute();
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    function submitCoordinates(text) {
        const { coordinates, error } = parseCoordinates(text);
        if (coordinates) dispatch(setManualLocation(coordinates));
        return error ?? null;
    }

    return (
        <Card>
            <ListRow icon="map-marker-outline" {...describeLocation(sun, now)} />
            {warning && (
                <SupportingText isError style={styles.warning}>
                    {warning}
                </SupportingText>
            )}
            <ButtonRow style={styles.actions}>
                <Button style={styles.action} onPress={() => setIsDialogOpen(true)}>
                    Enter coordinates
                </Button>
                {isDenied && !hasCoordinates(sun) ? (
                    <Button
                        mode="contained"
                        style={styles.action}
                        onPress={() => router.navigate("/permissions")}
                    >
                        Grant
                    </Button>
                ) : (
                    <Button
                        mode="contained-tonal"
                        style={styles.action}
                        loading={isLocating}
                        onPress={() => dispatch(requestLocationUpdate())}
                    >
                        {isLocating ? "Locating…" : "Update location"}
                    </Button>
                )}
            </ButtonRow>
            {isDialogOpen && (
                <TextDialog
                    autoCorrect={false}
                    title="Enter coordinates"
                    label="Coordinates"
                    hint="Latitude, then longitude, like 51.51, -0.13"
                    initialText={hasCoordinates(sun) ? `${sun.lat}, ${sun.lon}` : ""}
                    onSubmit={submitCoordinates}
                    onDismiss={() => setIsDialogOpen(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    warning: { paddingHorizontal: 16, paddingBottom: 12 },
    actions: { paddingHorizontal: 12, paddingBottom: 12 },
    action: { flexGrow: 1 }
});

export default LocationCard;
