import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSelector } from "react-redux";

import Icon from "@/components/Common/Icon";
import SupportingText from "@/components/Common/SupportingText";
import Touchable from "@/components/Common/Touchable";
import { formatTimeOfDay } from "@/utils/localTime";

/** A large labelled "HH:mm" `time`. With `onPress`, it is a button with a pencil icon. */
const TimeFigure = ({ icon, label, time, onPress }) => {
    const { colors } = useTheme();
    const is24Hour = useSelector((state) => state.session.is24Hour);
    const timeText = formatTimeOfDay(time, is24Hour);
    const [digits, period] = timeText.split(" ");

    const content = (
        <>
            <View style={styles.row}>
                <Icon name={icon} size={18} color={colors.primary} />
                <SupportingText>{label}</SupportingText>
            </View>
            <View style={styles.row}>
                <Text
                    variant="displaySmall"
                    maxFontSizeMultiplier={1.3}
                    style={styles.digits}
                >
                    {digits}
                    {period && <Text variant="titleSmall"> {period}</Text>}
                </Text>
                {onPress && <Icon name="pencil-outline" size={18} />}
            </View>
        </>
    );

    return onPress ? (
        <Touchable
            aria-label={`${label} ${timeText}`}
            style={styles.figure}
            onPress={onPress}
        >
            {content}
        </Touchable>
    ) : (
        <View accessible style={styles.figure}>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    figure: { flexGrow: 1, padding: 8, borderRadius: 12 },
    row: { flexDirection: "row", alignItems: "center", gap: 6 },
    digits: { fontSize: 38, lineHeight: 48 }
});

export default TimeFigure;
