import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import GradientCard from "@/components/GradientCard";
import Text from "@/components/Text";
import { calculatePlanShiftMin, getPlanEndDate } from "@/domain/rhythm/planSchedule";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatCount } from "@/utils/formatNumber";
import { formatShift } from "@/utils/formatShift";
import { formatClockTime } from "@/utils/formatTime";

/** Summarizes the fields of a plan that has not started; plan is null while they are invalid. */
const PlanPreview = ({ title, plan }) => {
    const hour24 = useSelector(selectHour24);
    let summary = "Pick two different times";
    let detail = "The steps between them appear here.";

    if (plan) {
        const endDate = getPlanEndDate(plan);
        const dayCount = countDaysBetween(plan.startDate, endDate);

        summary = `${formatShift(calculatePlanShiftMin(plan))}, in ${formatCount(dayCount, "day")}`;
        detail = `You wake at ${formatClockTime(plan.targetWake, hour24)} from ${formatDate(endDate, "EEEE d MMMM")}.`;
    }

    return (
        <GradientCard variant="dawn" style={styles.card}>
            <Text variant="label">{title}</Text>
            <Text variant="value" aria-live="polite">
                {summary}
            </Text>
            <Text>{detail}</Text>
        </GradientCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: SPACING.xs }
});

export default PlanPreview;
