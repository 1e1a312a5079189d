import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { formatClockTime } from "@/utils/formatTime";

import { formatStepDates } from "./formatPlan";

const getIconName = (step, currentIndex) => {
    if (!step.lastDate) return step.index === currentIndex ? "flag" : "flag-outline";
    if (step.index < currentIndex) return "checkmark-circle";
    return step.index === currentIndex ? "radio-button-on" : "ellipse-outline";
};

const StepRow = ({ step, currentIndex }) => {
    const hour24 = useSelector(selectHour24);
    const isCurrent = step.index === currentIndex;
    const variant = isCurrent ? "bodyStrong" : "body";
    const datesText = formatStepDates(step);
    const wakeText = formatClockTime(step.targetWake, hour24);

    return (
        <View
            accessible
            aria-label={`${datesText}, ${wakeText}${isCurrent ? ", current step" : ""}`}
            style={styles.row}
        >
            <Icon
                name={getIconName(step, currentIndex)}
                color={step.index <= currentIndex ? "accent" : "textSecondary"}
            />
            <Text variant={variant} style={styles.dates}>
                {datesText}
            </Text>
            <Text variant={variant}>{wakeText}</Text>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.md,
        minHeight: TOUCH_TARGET_SIZE,
        paddingVertical: SPACING.sm
    },
    dates: { flex: 1 }
});

export default StepRow;
