import { useCallback, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import Sortable from "react-native-sortables";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import SupportingText from "@/components/Common/SupportingText";
import TextDialog from "@/components/Common/TextDialog";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { renameProfile, restoreDefaultProfiles } from "@/state/commands/profiles";
import { profileMoved } from "@/state/slices/profiles";
import { CARD_GAP, TOUCH_TARGET } from "@/theme";
import { pickFilterValues } from "@/utils/filterValues";
import { MAX_NAME_LENGTH } from "@/utils/profileNames";

import ProfileMenu from "./ProfileMenu";
import SavedProfileRow from "./SavedProfileRow";

const INITIAL_ROW_COUNT = 8;

const EmptyState = () => {
    const dispatch = useDispatch();
    return (
        <Card style={styles.empty}>
            <Icon name="cards-outline" size={40} />
            <SupportingText variant="bodyLarge" style={styles.emptyText}>
                No saved profiles. Adjust the sliders on Home and save.
            </SupportingText>
            <Button
                mode="contained-tonal"
                onPress={() => dispatch(restoreDefaultProfiles())}
            >
                Restore defaults
            </Button>
        </Card>
    );
};

const SavedProfileList = ({ scrollRef }) => {
    const dispatch = useDispatch();
    const profiles = useFocusedSelector((state) => state.profiles);
    // A long list opens with its first rows, and renders the rest in the background.
    const isListComplete = useDeferredValue(true, false);
    const [menuProfileId, setMenuProfileId] = useState(null);
    const menuProfile = profiles.find(({ id }) => id === menuProfileId);
    const [profileToRename, setProfileToRename] = useState(null);
    const [isDragging, setIsDragging] = useState(false);
    const renderItem = useCallback(
        ({ item }) => (
            // Without sortIndex, so that a row does not render when its position changes.
            <SavedProfileRow
                id={item.id}
                name={item.name}
                {...pickFilterValues(item)}
                onOpenMenu={setMenuProfileId}
            />
        ),
        []
    );
    const handleDragStart = useCallback(() => setIsDragging(true), []);
    const handleDragEnd = useCallback(
        ({ key, toIndex }) => {
            setIsDragging(false);
            dispatch(profileMoved({ id: key, toIndex }));
        },
        [dispatch]
    );

    if (profiles.length === 0) return <EmptyState />;
    return (
        <>
            <Sortable.Grid
                customHandle
                data={isListComplete ? profiles : profiles.slice(0, INITIAL_ROW_COUNT)}
                rowGap={CARD_GAP}
                overDrag="vertical"
                activeItemScale={1.02}
                dragActivationDelay={0}
                dragActivationFailOffset={TOUCH_TARGET}
                inactiveItemOpacity={1}
                scrollableRef={scrollRef}
                // While it is enabled, the library runs a callback on every frame.
                autoScrollEnabled={isDragging}
                renderItem={renderItem}
                onDragStart={handleDragStart}
                onDragEnd={handleDragEnd}
            />
            {menuProfile && (
                <ProfileMenu
                    profile={menuProfile}
                    profileCount={profiles.length}
                    onRename={() => setProfileToRename(menuProfile)}
                    onDismiss={() => setMenuProfileId(null)}
                />
            )}
            {profileToRename && (
                <TextDialog
                    title="Rename profile"
                    label="Profile name"
                    hint={`Up to ${MAX_NAME_LENGTH} characters`}
                    initialText={profileToRename.name}
                    onSubmit={(name) => dispatch(renameProfile(profileToRename.id, name))}
                    onDismiss={() => setProfileToRename(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    empty: { alignItems: "center", gap: 16, paddingHorizontal: 16, paddingVertical: 32 },
    emptyText: { maxWidth: 280, textAlign: "center" }
});

export default SavedProfileList;
