import { StyleSheet, View } from "react-native";

import ListGroup from "@/components/ListGroup";
import Text from "@/components/Text";
import { SPACING } from "@/theme/metrics";

// The columns cannot stack, so a larger date would break apart.
const MAX_CELL_FONT_SCALE = 1.2;
const COLUMN_NAMES = ["date", "bedtime", "wake"];
const EXAMPLE_ROWS = [
    ["2027-01-12", "23:30", "07:00"],
    ["2027-01-13", "11:15 PM", "6:45 AM"]
];

const renderRow = (cells, textProps) => (
    <View key={cells[0]} accessible style={styles.row}>
        {cells.map((cell, index) => (
            <Text
                key={cell}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                style={index === 0 ? styles.dateCell : styles.timeCell}
                {...textProps}
            >
                {cell}
            </Text>
        ))}
    </View>
);

const DiaryExample = () => (
    <ListGroup
        title="Or your own spreadsheet"
        footer="The date is the day you woke up. You can add the columns quality (1 to 5), awakenings and note. Save the sheet as “CSV UTF-8”."
    >
        {renderRow(COLUMN_NAMES, { variant: "label", color: "sleep" })}
        {EXAMPLE_ROWS.map((cells) => renderRow(cells))}
    </ListGroup>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.sm, paddingVertical: SPACING.md },
    dateCell: { flex: 4 },
    timeCell: { flex: 3 }
});

export default DiaryExample;
