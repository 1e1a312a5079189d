import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import PeriodStepper from "@/components/PeriodStepper";
import { addMonths, countDaysInMonth, toMonth } from "@/domain/year/calendarMonth";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import ColumnHeadings from "./ColumnHeadings";

const MonthTableHeader = ({ month, onMonthChange }) => (
    <Card style={styles.card}>
        <PeriodStepper
            unit="month"
            text={formatDate(`${month}-01`, "MMMM yyyy")}
            firstDate={`${month}-01`}
            lastDate={`${month}-${countDaysInMonth(month)}`}
            onStep={(monthCount) => onMonthChange(addMonths(month, monthCount))}
            onPick={(date) => onMonthChange(toMonth(date))}
        />
        <ColumnHeadings />
    </Card>
);

const styles = StyleSheet.create({
    card: { marginBottom: -SPACING.sm, paddingVertical: SPACING.md }
});

export default MonthTableHeader;
