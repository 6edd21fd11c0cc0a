import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Icon from "@/components/Common/Icon";
import ListRow from "@/components/Common/ListRow";
import { PermissionStatus } from "@/device/interfaces";
import { requestPermission } from "@/state/commands/prompts";

const PermissionRow = ({ name, icon, title, purpose, isRequired = false }) => {
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const status = useSelector((state) => state.session.permissions[name]);

    if (status === PermissionStatus.NOT_REQUIRED) return null;
    if (status === PermissionStatus.GRANTED) {
        return (
            <ListRow icon={icon} title={title} description={purpose}>
                <View style={styles.status}>
                    <Icon name="check" size={18} color={colors.primary} />
                    <Text variant="labelLarge" style={{ color: colors.primary }}>
                        Allowed
                    </Text>
                </View>
            </ListRow>
        );
    }
    return (
        <ListRow icon={icon} title={title} description={`Not allowed. ${purpose}.`}>
            <Button
                mode={isRequired ? "contained" : "contained-tonal"}
                accessibilityLabel={`Grant: ${title}`}
                labelStyle={styles.grantLabel}
                onPress={() => dispatch(requestPermission(name))}
            >
                Grant
            </Button>
        </ListRow>
    );
};

const styles = StyleSheet.create({
    status: { flexDirection: "row", alignItems: "center", gap: 4 },
    grantLabel: { marginHorizontal: 20 }
});

export default PermissionRow;
