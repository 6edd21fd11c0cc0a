import { StyleSheet, View } from "react-native";

import Card from "@/components/Common/Card";
import SupportingText from "@/components/Common/SupportingText";

import DayBand from "./DayBand";
import TimeFigure from "./TimeFigure";

/** Shows one window. `start` and `end` are TimeFigure props; `error` replaces the band. */
const WindowCard = ({ start, end, error, errorDetail }) => (
    <Card style={styles.card}>
        <View style={styles.figures}>
            <TimeFigure {...start} />
            <TimeFigure {...end} />
        </View>
        <View style={styles.footer}>
            {error ? (
                <>
                    <SupportingText isError variant="titleSmall">
                        {error}
                    </SupportingText>
                    <SupportingText>{errorDetail}</SupportingText>
                </>
            ) : (
                <DayBand startTime={start.time} endTime={end.time} />
            )}
        </View>
    </Card>
);

const styles = StyleSheet.create({
    card: { padding: 8 },
    figures: { flexDirection: "row", flexWrap: "wrap" },
    footer: { padding: 8, paddingTop: 2 }
});

export default WindowCard;
