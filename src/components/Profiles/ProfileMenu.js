import { useDispatch } from "react-redux";

import ActionSheet from "@/components/Common/ActionSheet";
import { deleteProfile, replaceProfileWithCustom } from "@/state/commands/profiles";
import { profileMoved } from "@/state/slices/profiles";

const ProfileMenu = ({
    profile: { id, name, sortIndex },
    profileCount,
    onRename,
    onDismiss
}) => {
    const dispatch = useDispatch();
    const moveTo = (toIndex) => dispatch(profileMoved({ id, toIndex }));
    const items = [
        { icon: "pencil-outline", title: "Rename", onPress: onRename },
        {
            icon: "tune-variant",
            title: "Replace with Custom's values",
            onPress: () => dispatch(replaceProfileWithCustom(id))
        },
        sortIndex > 0 && {
            icon: "arrow-up",
            title: "Move up",
            onPress: () => moveTo(sortIndex - 1)
        },
        sortIndex < profileCount - 1 && {
            icon: "arrow-down",
            title: "Move down",
            onPress: () => moveTo(sortIndex + 1)
        },
        {
            icon: "delete-outline",
            title: "Delete",
            onPress: () => dispatch(deleteProfile(id))
        }
    ];
    return (
        <ActionSheet title={name} items={items.filter(Boolean)} onDismiss={onDismiss} />
    );
};

export default ProfileMenu;
