import { useState } from "react";
import { StyleSheet, View } from "react-native";

import PickerDialog from "@/components/PickerDialog";
import SkyButton from "@/components/sky/SkyButton";
import { getDayBounds, getLocalDate } from "@/domain/time/localTime";
import { MAX_DATE, MIN_DATE } from "@/domain/time/supportedDates";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import DayStepButton from "./DayStepButton";

const MAX_WIDTH = 420;

const formatDateTitle = (date, today, isShort) => {
    const pattern = isShort ? "d MMM" : "d MMMM";

    return date === today
        ? `Today, ${formatDate(date, pattern)}`
        : formatDate(date, `EEE, ${pattern} yyyy`);
};

const DateToolbar = ({ date, today, timeZone, isLocked, requireDates, onSelect }) => {
    const { isNarrow, isLargeText } = useLayout();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { start, end } = getDayBounds(date, timeZone);
    const pickerLabel = `${formatDateTitle(date, today, false)}, choose a date`;

    const selectDateAt = (timestamp) =>
        requireDates(() => onSelect(getLocalDate(timestamp, timeZone)));

    return (
        <View style={styles.toolbar}>
            <DayStepButton
                label="Previous day"
                icon="chevron-back"
                isLocked={isLocked}
                disabled={date <= MIN_DATE}
                onPress={() => selectDateAt(start - 1)}
            />
            <SkyButton
                label={isLocked ? `${pickerLabel}, needs Plus` : pickerLabel}
                icon={isLargeText ? undefined : "calendar-outline"}
                text={formatDateTitle(date, today, isNarrow || isLargeText)}
                onPress={() => requireDates(() => setIsPickerOpen(true))}
                style={styles.dateButton}
            />
            <DayStepButton
                label="Next day"
                icon="chevron-forward"
                isLocked={isLocked}
                disabled={date >= MAX_DATE}
                onPress={() => selectDateAt(end)}
            />
            {isPickerOpen && (
                <PickerDialog
                    mode="date"
                    title="Date"
                    value={date}
                    minimumDate={MIN_DATE}
                    maximumDate={MAX_DATE}
                    onConfirm={onSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: "row",
        alignSelf: "center",
        gap: SPACING.sm,
        width: "100%",
        maxWidth: MAX_WIDTH
    },
    dateButton: { flexGrow: 1, paddingHorizontal: SPACING.sm }
});

export default DateToolbar;
