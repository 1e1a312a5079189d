import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import { getDayOfMonth } from "@/domain/time/calendarDate";
import { formatDate } from "@/utils/formatDate";

import { DATE_COLUMN_WIDTH } from "./logMetrics";

// The column has a fixed width, which keeps the bars of a month aligned.
const MAX_FONT_SCALE = 1.25;

/** A null date leaves the column blank, for the further entries of a date. */
const DateColumn = ({ date }) => (
    <View style={styles.column}>
        {date && (
            <>
                <Text
                    variant="caption"
                    color="textSecondary"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {formatDate(date, "EEE")}
                </Text>
                <Text variant="value" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {getDayOfMonth(date)}
                </Text>
            </>
        )}
    </View>
);

const styles = StyleSheet.create({
    column: { width: DATE_COLUMN_WIDTH, alignItems: "center" }
});

export default DateColumn;
