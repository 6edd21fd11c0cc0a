import { useState } from "react";
import { useAnimatedRef } from "react-native-reanimated";
import { useDispatch } from "react-redux";

import ActionSheet from "@/components/Common/ActionSheet";
import IconButton from "@/components/Common/IconButton";
import Screen from "@/components/Common/Screen";
import SectionTitle from "@/components/Common/SectionTitle";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { activateProfile } from "@/state/commands/custom";
import { restoreDefaultProfiles } from "@/state/commands/profiles";
import { CUSTOM_ENTRY, CUSTOM_ID } from "@/utils/profiles";

import ProfileRow from "./ProfileRow";
import SavedProfileList from "./SavedProfileList";

const CustomRow = () => {
    const dispatch = useDispatch();
    const custom = useFocusedSelector((state) => state.custom);
    return (
        <ProfileRow
            profile={{ ...custom, ...CUSTOM_ENTRY }}
            onPress={() => dispatch(activateProfile(CUSTOM_ID))}
        />
    );
};

const OverflowMenu = () => {
    const dispatch = useDispatch();
    const [isOpen, setIsOpen] = useState(false);
    const restoreItem = {
        icon: "restore",
        title: "Restore default profiles",
        onPress: () => dispatch(restoreDefaultProfiles())
    };
    return (
        <>
            <IconButton
                icon="dots-vertical"
                label="More options"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ActionSheet
                    title="More options"
                    items={[restoreItem]}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

const ProfilesScreen = () => {
    const scrollRef = useAnimatedRef();
    return (
        <Screen title="Profiles" action={<OverflowMenu />} scrollRef={scrollRef}>
            <CustomRow />
            <SectionTitle>Saved</SectionTitle>
            <SavedProfileList scrollRef={scrollRef} />
        </Screen>
    );
};

export default ProfilesScreen;
