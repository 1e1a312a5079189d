import { useMemo } from "react";
import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import LockedState from "@/components/LockedState";
import { toMonth } from "@/domain/year/calendarMonth";
import { calculateMonthTable } from "@/domain/year/monthTable";
import { SPACING } from "@/theme/metrics";

import ColumnHeadings from "./ColumnHeadings";
import MonthRow from "./MonthRow";

/** The locked table: today's row, which is free, as a sample of the rest. */
const MonthPreview = ({ place, today }) => {
    const row = useMemo(
        () =>
            calculateMonthTable(place, toMonth(today)).find(({ date }) => date === today),
        [place, today]
    );

    return (
        <>
            <Card style={styles.card}>
                <ColumnHeadings />
                <MonthRow row={row} timeZone={place.timeZone} isToday />
            </Card>
            <LockedState
                feature="dates"
                title="Every day, side by side"
                message="Plus lists sunrise, sunset and daylight for each day of any month."
            />
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: SPACING.xs }
});

export default MonthPreview;
