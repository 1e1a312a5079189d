import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import NightBar from "@/components/NightBar";
import Text from "@/components/Text";
import { calculateClockSpan } from "@/domain/sleep/nightAxis";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatSleepClockTimes } from "@/utils/formatNight";

import { formatAverages } from "./formatAverages";

/** Shows averages that include a wake time, as text and on a plain track. */
const AveragesRow = ({ label, averages, axis }) => {
    const hour24 = useSelector(selectHour24);
    const { duration } = formatAverages(averages, hour24);
    const clockTimes = {
        bedtime: averages.averageBedtime,
        wakeTime: averages.averageWakeTime
    };

    return (
        <View accessible style={styles.row}>
            <View style={styles.texts}>
                <Text variant="bodyStrong">
                    {averages.averageDurationMin ? `${label} · ${duration}` : label}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {formatSleepClockTimes(clockTimes, hour24)}
                </Text>
            </View>
            <NightBar spans={[calculateClockSpan(clockTimes)]} axis={axis} place={null} />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { gap: SPACING.sm },
    texts: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: SPACING.sm
    }
});

export default AveragesRow;
