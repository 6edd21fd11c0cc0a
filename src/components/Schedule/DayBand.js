import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSelector } from "react-redux";

import SupportingText from "@/components/Common/SupportingText";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useZone } from "@/hooks/useZone";
import { DUSK_GRADIENT } from "@/theme/colors";
import { getBandPosition, getBandSegments } from "@/utils/dayBand";
import { formatTimeOfDay, getTimeOfDay } from "@/utils/localTime";

const TICKS = ["12:00", "18:00", "00:00", "06:00", "12:00"];
const COMPACT_TICKS = ["12:00", "00:00", "12:00"];

const formatPercent = (fraction) => `${(fraction * 100).toFixed(2)}%`;

const DayBand = ({ startTime, endTime }) => {
    const { colors } = useTheme();
    const is24Hour = useSelector((state) => state.session.is24Hour);
    const ticks = useIsCompact() ? COMPACT_TICKS : TICKS;
    const nowPosition = getBandPosition(getTimeOfDay(useCurrentMinute(), useZone()));
    const markerStyle = {
        left: formatPercent(nowPosition),
        backgroundColor: colors.onSurface,
        borderColor: colors.surfaceContainer
    };

    return (
        <View aria-hidden>
            <View style={styles.band}>
                <View
                    style={[
                        styles.track,
                        { backgroundColor: colors.surfaceContainerHighest }
                    ]}
                >
                    {getBandSegments(startTime, endTime).map(([start, end]) => (
                        <LinearGradient
                            key={start}
                            colors={DUSK_GRADIENT}
                            start={[0, 0]}
                            end={[1, 0]}
                            style={[
                                styles.segment,
                                {
                                    left: formatPercent(start),
                                    width: formatPercent(end - start)
                                }
                            ]}
                        />
                    ))}
                </View>
                <View style={[styles.marker, markerStyle]} />
            </View>
            <View style={styles.ticks}>
                {ticks.map((tick, index) => (
                    <SupportingText key={index} variant="bodySmall">
                        {formatTimeOfDay(tick, is24Hour).replace(":00 ", " ")}
                    </SupportingText>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    band: { height: 40, justifyContent: "center" },
    track: { height: 24, borderRadius: 12, overflow: "hidden" },
    segment: { position: "absolute", height: "100%", minWidth: 2 },
    marker: {
        position: "absolute",
        width: 7,
        height: 40,
        marginLeft: -3.5,
        borderWidth: 2,
        borderRadius: 3.5
    },
    ticks: { flexDirection: "row", justifyContent: "space-between", marginTop: 6 }
});

export default DayBand;
