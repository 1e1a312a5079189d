import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import Figure from "@/components/Figure";
import NightAxisLabels from "@/components/NightAxisLabels";
import NightBar from "@/components/NightBar";
import NightLightNote from "@/components/NightLightNote";
import Text from "@/components/Text";
import { calculateNightAxis, listSleepSpans } from "@/domain/sleep/nightAxis";
import { useLightPlace } from "@/hooks/useLightPlace";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { selectLatestSleepDay } from "@/state/selectors/nightSelectors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { formatDuration } from "@/utils/formatDuration";
import { formatLogDate, formatNightTimes } from "@/utils/formatNight";

/** The newest date of a log that is not empty, drawn large beside the list. */
const LatestNightCard = () => {
    const { date, entries, mainEntry, durationMin } = useSelector(selectLatestSleepDay);
    const today = useSelector(selectDeviceDate);
    const hour24 = useSelector(selectHour24);
    const place = useLightPlace(mainEntry);
    const spans = listSleepSpans(entries);
    const axis = calculateNightAxis(spans);

    return (
        <Card
            accessible
            title={`Night to ${formatLogDate(date, "EEEE d MMMM", today)}`}
            style={styles.card}
        >
            <View>
                {durationMin !== null && (
                    <Figure variant="display" align="center">
                        {formatDuration(durationMin)}
                    </Figure>
                )}
                <Text color="textSecondary" align="center">
                    {formatNightTimes(mainEntry, hour24) ?? "No times logged"}
                </Text>
            </View>
            <View style={styles.chart}>
                <NightBar
                    date={date}
                    spans={spans}
                    axis={axis}
                    place={place}
                    height={44}
                    radius={RADIUS.sm}
                />
                <NightAxisLabels axis={axis} />
            </View>
            <NightLightNote night={mainEntry} place={place} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { marginBottom: SPACING.md },
    chart: { gap: SPACING.xs }
});

export default LatestNightCard;
