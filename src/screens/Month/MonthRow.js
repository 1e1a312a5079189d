import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import PhaseBar from "@/components/PhaseBar";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import MonthCell from "./MonthCell";
import { describeMonthRow } from "./describeMonthRow";
import { getEventColumns, tableStyles } from "./tableLayout";

/** Shows a row of calculateMonthTable, and opens its date on the Sun tab. */
const MonthRow = ({ row, timeZone, isToday }) => {
    const { isWide } = useLayout();
    const hour24 = useSelector(selectHour24);
    const { events, daylight, clockChange, summary } = describeMonthRow(
        row,
        getEventColumns(isWide),
        timeZone,
        hour24
    );
    const color = isToday ? "accent" : undefined;

    return (
        <Touchable
            aria-label={isToday ? `Today, ${summary}` : summary}
            onPress={() =>
                router.dismissTo({ pathname: "/sun", params: { date: row.date } })
            }
            style={styles.row}
        >
            <View style={tableStyles.cells}>
                <MonthCell
                    text={formatDate(row.date, "d")}
                    note={isToday ? "Today" : formatDate(row.date, "EEE")}
                    variant="bodyStrong"
                    color={color}
                    align="left"
                    style={tableStyles.dateCell}
                />
                {events.map(({ label, ...cell }) => (
                    <MonthCell
                        key={label}
                        {...cell}
                        color={color}
                        style={tableStyles.eventCell}
                    />
                ))}
                <MonthCell
                    text={daylight.text}
                    note={daylight.note}
                    color={color}
                    style={tableStyles.lengthCell}
                />
            </View>

            {clockChange && (
                <Text variant="label" color="accent">
                    {clockChange}
                </Text>
            )}
            <PhaseBar segments={row.segments} height={4} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md }
});

export default MonthRow;
