import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Text from "@/components/Text";
import { calculateTargetWake } from "@/domain/rhythm/planSchedule";
import { calculateSuggestedBedtime } from "@/domain/rhythm/suggestedBedtime";
import { addDays, countDaysBetween } from "@/domain/time/calendarDate";
import { selectDeviceDate, selectDeviceTimeZone } from "@/state/reducers/clockReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { selectPlannedSleep } from "@/state/selectors/rhythmSelectors";
import { SKY_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { formatDayCountdown } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatClockTime, formatTime } from "@/utils/formatTime";

import PlanHero from "./PlanHero";
import { formatStepPosition } from "./formatPlan";

/** Shows the next target of an upcoming or running plan, with its bedtime. */
const TargetHero = ({ overview: { plan, status, latestWake } }) => {
    const today = useSelector(selectDeviceDate);
    const timeZone = useSelector(selectDeviceTimeZone);
    const hour24 = useSelector(selectHour24);
    const { durationMin, isAssumed } = useSelector(selectPlannedSleep);
    const isRunning = status === "running";
    const wakeDate = isRunning ? addDays(today, 1) : plan.startDate;
    const bedtime = calculateSuggestedBedtime(plan, wakeDate, durationMin, timeZone);
    const title = isRunning
        ? `${formatStepPosition(plan, wakeDate)} · tomorrow, wake at`
        : `Starts ${formatDayCountdown(countDaysBetween(today, wakeDate))} · wake at`;
    const sleepText = isAssumed
        ? `gives you an assumed ${formatDuration(durationMin)}`
        : `keeps your usual ${formatDuration(durationMin)}`;

    return (
        <PlanHero
            title={title}
            wakeTime={calculateTargetWake(plan, wakeDate)}
            message={`Bed by ${formatTime(bedtime, timeZone, hour24)} ${sleepText}`}
        >
            {isRunning && (
                <View style={styles.today}>
                    <Text variant="label">
                        {`Today’s target ${formatClockTime(calculateTargetWake(plan, today), hour24)}`}
                    </Text>
                    <Text variant="caption">
                        {latestWake?.date === today
                            ? `You woke at ${formatClockTime(latestWake.wakeTime, hour24)}`
                            : "Not logged yet"}
                    </Text>
                </View>
            )}
        </PlanHero>
    );
};

const styles = StyleSheet.create({
    today: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: SPACING.md,
        paddingTop: SPACING.md,
        borderTopWidth: 1,
        borderTopColor: SKY_COLORS.control
    }
});

export default TargetHero;
