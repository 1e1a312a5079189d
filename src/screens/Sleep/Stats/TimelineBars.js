import { StyleSheet, View } from "react-native";

import NightAxisLabels from "@/components/NightAxisLabels";
import NightBar from "@/components/NightBar";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import DurationLabel from "./DurationLabel";
import EntryTargets from "./EntryTargets";

const BAR_HEIGHT = 38;

/** One bar per date, each as high as a touch target. */
const TimelineBars = ({ timeline: { axis, rows } }) => {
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
                    <View style={styles.track}>
                        <NightBar
                            date={row.date}
                            spans={row.spans}
                            axis={axis}
                            place={row.place}
                            height={BAR_HEIGHT}
                            radius={RADIUS.sm}
                        />
                        {row.sleepDay && (
                            <DurationLabel
                                night={row.sleepDay.mainEntry}
                                axis={axis}
                                place={row.place}
                            />
                        )}
                        <EntryTargets row={row} axis={axis} />
                    </View>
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
    row: { flexDirection: "row", minHeight: TOUCH_TARGET_SIZE },
    label: { justifyContent: "center" },
    track: { flex: 1, justifyContent: "center" }
});

export default TimelineBars;
