import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import NightAxisLabels from "@/components/NightAxisLabels";
import Text from "@/components/Text";
import { calculateClockShiftMin, toMinuteOfDay } from "@/domain/time/clockTime";
import { SPACING } from "@/theme/metrics";
import { formatShift } from "@/utils/formatShift";

import AveragesRow from "./AveragesRow";

const describeShift = (shiftMin) =>
    shiftMin === 0
        ? "You woke at the same time on weekends."
        : `You woke ${formatShift(shiftMin)} on weekends.`;

const WeekendCard = ({ report: { weekdays, weekends, timeline } }) => {
    if (!weekdays.averageWakeTime || !weekends.averageWakeTime) return null;

    const shiftMin = calculateClockShiftMin(
        toMinuteOfDay(weekdays.averageWakeTime),
        toMinuteOfDay(weekends.averageWakeTime)
    );

    return (
        <Card title="Weekdays and weekends">
            <AveragesRow label="Weekdays" averages={weekdays} axis={timeline.axis} />
            <AveragesRow label="Weekends" averages={weekends} axis={timeline.axis} />
            <NightAxisLabels axis={timeline.axis} style={styles.axis} />
            <Text variant="caption" color="textSecondary">
                {describeShift(shiftMin)}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    axis: { marginTop: -SPACING.sm }
});

export default WeekendCard;
