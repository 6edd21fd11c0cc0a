import { useState } from "react";
import { useDispatch } from "react-redux";

import ActionSheet from "@/components/Common/ActionSheet";
import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import ListRow from "@/components/Common/ListRow";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { updateSchedule } from "@/state/commands/schedule";
import { CURRENT_PROFILE_ID, CUSTOM_ENTRY } from "@/utils/profiles";

const CURRENT_ENTRY = { id: CURRENT_PROFILE_ID, name: "Current profile" };

const ScheduleProfileCard = () => {
    const dispatch = useDispatch();
    const profiles = useFocusedSelector((state) => state.profiles);
    const profileId = useFocusedSelector((state) => state.schedule.profileId);
    const [isOpen, setIsOpen] = useState(false);
    const entries = [CURRENT_ENTRY, CUSTOM_ENTRY, ...profiles];

    const createItem = ({ id, name }) => ({
        id,
        title: name,
        icon: id === profileId ? "radiobox-marked" : "radiobox-blank",
        "aria-checked": id === profileId,
        onPress: () => dispatch(updateSchedule({ profileId: id }))
    });

    return (
        <Card>
            <ListRow
                icon="cards"
                title="Profile"
                description={entries.find(({ id }) => id === profileId).name}
                onPress={() => setIsOpen(true)}
            >
                <Icon name="menu-down" />
            </ListRow>
            {isOpen && (
                <ActionSheet
                    isChoice
                    title="Turn on with"
                    items={entries.map(createItem)}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </Card>
    );
};

export default ScheduleProfileCard;
