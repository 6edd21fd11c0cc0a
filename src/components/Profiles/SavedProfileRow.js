import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";
import Sortable from "react-native-sortables";
import { useDispatch } from "react-redux";

import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import IconButton from "@/components/Common/IconButton";
import { activateProfile } from "@/state/commands/custom";
import { deleteProfile } from "@/state/commands/profiles";
import { CARD_RADIUS, TOUCH_TARGET } from "@/theme";

import ProfileRow from "./ProfileRow";

const DELETE_THRESHOLD = 110;

const DeleteBackground = () => {
    const { colors } = useTheme();
    return (
        <Card style={[styles.background, { backgroundColor: colors.errorContainer }]}>
            <Icon name="delete-outline" color={colors.onErrorContainer} />
            <Icon name="delete-outline" color={colors.onErrorContainer} />
        </Card>
    );
};

const renderDeleteBackground = () => <DeleteBackground />;

const SavedProfileRow = ({ onOpenMenu, ...profile }) => {
    const dispatch = useDispatch();
    // Releasing a mouse swipe also fires the row's onPress.
    const isSwipingRef = useRef(false);

    function handlePress() {
        if (!isSwipingRef.current) dispatch(activateProfile(profile.id));
    }

    return (
        <Swipeable
            leftThreshold={DELETE_THRESHOLD}
            rightThreshold={DELETE_THRESHOLD}
            renderLeftActions={renderDeleteBackground}
            renderRightActions={renderDeleteBackground}
            containerStyle={styles.swipeable}
            onSwipeableOpenStartDrag={() => {
                isSwipingRef.current = true;
            }}
            onSwipeableClose={() => {
                isSwipingRef.current = false;
            }}
            onSwipeableWillOpen={() => dispatch(deleteProfile(profile.id))}
        >
            <ProfileRow profile={profile} onPress={handlePress}>
                <IconButton
                    icon="dots-vertical"
                    label={`Options for ${profile.name}`}
                    onPress={() => onOpenMenu(profile.id)}
                />
                <Sortable.Handle>
                    <View testID={`drag-handle-${profile.name}`} style={styles.handle}>
                        <Icon name="drag-horizontal-variant" />
                    </View>
                </Sortable.Handle>
            </ProfileRow>
        </Swipeable>
    );
};

const styles = StyleSheet.create({
    swipeable: { borderRadius: CARD_RADIUS },
    background: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        paddingHorizontal: 24
    },
    handle: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: "center",
        justifyContent: "center"
    }
});

export default memo(SavedProfileRow);
