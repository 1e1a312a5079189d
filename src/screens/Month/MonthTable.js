import { useMemo } from "react";
import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import Text from "@/components/Text";
import { calculateMonthTable } from "@/domain/year/monthTable";
import { SPACING } from "@/theme/metrics";

import MonthRow from "./MonthRow";

const MonthTable = ({ place, month, today }) => {
    const rows = useMemo(() => calculateMonthTable(place, month), [place, month]);

    return (
        <>
            <Card style={styles.card}>
                {rows.map((row) => (
                    <MonthRow
                        key={row.date}
                        row={row}
                        timeZone={place.timeZone}
                        isToday={row.date === today}
                    />
                ))}
            </Card>
            <Text variant="caption" color="textSecondary" align="center">
                Times are local and assume a free horizon.
            </Text>
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: SPACING.xs }
});

export default MonthTable;
