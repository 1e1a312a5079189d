import { StyleSheet, View } from "react-native";

import NightAxisLabels from "@/components/NightAxisLabels";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import TimelineBar from "./TimelineBar";

/** One labeled bar per date. */
const TimelineList = ({ timeline: { axis, rows } }) => {
    const { isLargeText } = useLayout();
    const labelWidth = isLargeText ? 46 : 36;

    return (
        <View>
            {rows.map((row) => (
                <View key={row.date} style={styles.row}>
                    <View aria-hidden style={[styles.label, { width: labelWidth }]}>
                        <Text variant="axis" color="textSecondary">
                            {formatDate(row.date, "EEE")}
                        </Text>
                        <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
                            {formatDate(row.date, "d")}
                        </Text>
                    </View>
                    <TimelineBar row={row} axis={axis} />
                </View>
            ))}
            <NightAxisLabels
                axis={axis}
                style={{ marginTop: SPACING.xs, marginLeft: labelWidth }}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    label: { justifyContent: "center" }
});

export default TimelineList;
