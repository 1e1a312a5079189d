import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import RemainingDaylightFigure from "@/components/RemainingDaylightFigure";
import Text from "@/components/Text";
import { calculateRemainingDaylight } from "@/domain/sun/remainingDaylight";
import { resolveLocalTime } from "@/domain/time/localTime";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatRemainingDaylight, formatRemainingDaylightNote } from "@/utils/formatSun";
import { formatClockTime } from "@/utils/formatTime";

import RemainingDaylightBar from "./RemainingDaylightBar";

const DaylightComparisonRow = ({ title, place, date, sunDay, sunPath, wakeTime }) => {
    const hour24 = useSelector(selectHour24);
    const daylight = calculateRemainingDaylight(place, date, wakeTime);
    const wakeText = formatClockTime(wakeTime, hour24);
    const note = formatRemainingDaylightNote(daylight, sunDay);
    const summary = `${title}, waking at ${wakeText}: ${formatRemainingDaylight(daylight)}`;

    return (
        <View
            accessible
            role="img"
            aria-label={note ? `${summary}. ${note}` : summary}
            style={styles.row}
        >
            <View style={styles.figures}>
                <Text color="textSecondary">{`From ${wakeText}`}</Text>
                <RemainingDaylightFigure daylight={daylight} />
            </View>
            {note && (
                <Text variant="caption" color="textSecondary" align="right">
                    {note}
                </Text>
            )}
            <RemainingDaylightBar
                sunPath={sunPath}
                wakeTimestamp={resolveLocalTime(date, wakeTime, place.timeZone)}
                remainingMin={daylight.remainingMin}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { gap: 2 },
    figures: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: SPACING.sm
    }
});

export default DaylightComparisonRow;
