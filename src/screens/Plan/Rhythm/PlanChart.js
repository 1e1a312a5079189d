import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import ColorDot from "@/components/ColorDot";
import Text from "@/components/Text";
import { getPlanEndDate } from "@/domain/rhythm/planSchedule";
import { useElementSize } from "@/hooks/useElementSize";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatCount } from "@/utils/formatNumber";
import { formatClockTime } from "@/utils/formatTime";

import PlanPlot from "./PlanPlot";

const HEIGHT = 156;
const WIDE_HEIGHT = 240;

const describeObservedWakes = (observedWakes, hour24) => {
    if (observedWakes.length === 0) return "";

    const latestText = formatClockTime(observedWakes[0].wakeTime, hour24);
    return ` ${formatCount(observedWakes.length, "wake time")} logged, the latest at ${latestText}.`;
};

/** Draws the targets of plan. A preview omits observedWakes and today. */
const PlanChart = ({ plan, observedWakes = [], today }) => {
    const theme = useTheme();
    const { isWide } = useLayout();
    const hour24 = useSelector(selectHour24);
    const [{ width }, handleLayout] = useElementSize();
    const height = isWide ? WIDE_HEIGHT : HEIGHT;
    const startText = formatClockTime(plan.currentWake, hour24);
    const targetText = formatClockTime(plan.targetWake, hour24);
    const summary = `Targets move from ${startText} on ${formatDate(plan.startDate)} to ${targetText} on ${formatDate(getPlanEndDate(plan))}.`;

    return (
        <Card>
            <View style={styles.header}>
                <Text
                    variant="label"
                    color="textSecondary"
                >{`${startText} to ${targetText}`}</Text>
                {observedWakes.length > 0 && (
                    <View style={styles.legend}>
                        <ColorDot color={theme.sleep} />
                        <Text variant="caption" color="textSecondary">
                            You woke
                        </Text>
                    </View>
                )}
            </View>
            <View
                accessible
                role="img"
                aria-label={summary + describeObservedWakes(observedWakes, hour24)}
                onLayout={handleLayout}
                style={{ height }}
            >
                {width > 0 && (
                    <PlanPlot
                        plan={plan}
                        observedWakes={observedWakes}
                        today={today}
                        width={width}
                        height={height}
                    />
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: SPACING.md
    },
    legend: { flexDirection: "row", alignItems: "center", gap: SPACING.sm }
});

export default PlanChart;
