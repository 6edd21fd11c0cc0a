import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Common/Banner";
import ContentColumn from "@/components/Common/ContentColumn";
import PermissionBanner from "@/components/Common/PermissionBanner";
import {
    selectActiveValues,
    selectHasSavedBrightness,
    selectHasZoneChanged,
    selectIsDenied
} from "@/state/selectors";
import { sessionChanged } from "@/state/slices/session";
import { hasCoordinates } from "@/utils/sun";

const STORAGE_FAILURE_TEXTS = {
    read: "Your saved settings could not be read. They are untouched, and Duskpane is using defaults while it tries again.",
    write: "Your latest changes are not saved yet. Duskpane will try again. Is the phone’s storage full?"
};

/** Returns the most important denied permission that a feature in use requires. */
function selectMissingPermission(state) {
    const isRequiredByName = {
        overlay: true,
        settings:
            selectActiveValues(state).lowerBrightness || selectHasSavedBrightness(state),
        location: state.schedule.mode === "sun" && !hasCoordinates(state.sun),
        alarms: state.schedule.mode !== "off"
    };
    return Object.keys(isRequiredByName).find(
        (name) => isRequiredByName[name] && selectIsDenied(state, name)
    );
}

const selectIsLocationOutdated = (state) =>
    selectHasZoneChanged(state) && state.session.locationRequestId === null;

const HomeBanners = () => {
    const dispatch = useDispatch();
    const missingPermission = useSelector(selectMissingPermission);
    const storageFailure = useSelector((state) => state.session.storageFailure);
    const isDamageVisible = useSelector((state) => state.session.isDamageBannerVisible);
    const isLocationOutdated = useSelector(selectIsLocationOutdated);
    if (
        !missingPermission &&
        !storageFailure &&
        !isDamageVisible &&
        !isLocationOutdated
    ) {
        return null;
    }

    return (
        <ContentColumn style={styles.banners}>
            {missingPermission && <PermissionBanner name={missingPermission} />}
            {isLocationOutdated && (
                <Banner
                    icon="map-marker-outline"
                    text="You are in a new time zone, so sunset times may be wrong."
                    actionLabel="Review"
                    onAction={() => router.navigate("/schedule")}
                />
            )}
            {storageFailure && (
                <Banner
                    isError
                    icon="alert-circle-outline"
                    text={STORAGE_FAILURE_TEXTS[storageFailure]}
                />
            )}
            {isDamageVisible && (
                <Banner
                    isError
                    icon="alert-circle-outline"
                    text="Some saved settings were damaged and have been reset. The rest were kept."
                    actionLabel="Dismiss"
                    onAction={() =>
                        dispatch(sessionChanged({ isDamageBannerVisible: false }))
                    }
                />
            )}
        </ContentColumn>
    );
};

const styles = StyleSheet.create({
    banners: { paddingTop: 12 }
});

export default HomeBanners;
