import { StyleSheet, View } from "react-native";

import NightAxisLabels from "@/components/NightAxisLabels";
import Text from "@/components/Text";
import { useElementSize } from "@/hooks/useElementSize";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import EntryTargets from "./EntryTargets";
import TimelinePicture from "./TimelinePicture";

const HEIGHT = 450;
const MIN_LABEL_GAP = 60;
const WEEK_DAY_COUNT = 7;

const describeTimeline = (rows) => {
    const loggedCount = rows.filter((row) => row.sleepDay).length;
    const firstDateText = formatDate(rows[rows.length - 1].date);

    return `Sleep timeline from ${firstDateText} to ${formatDate(rows[0].date)}, with ${loggedCount} of ${rows.length} nights logged.`;
};

/** Every date as one thin row of a single picture, so that seasons and habits show as shapes. */
const TimelineMap = ({ timeline }) => {
    const theme = useTheme();
    const { isLargeText } = useLayout();
    const [{ width }, handleLayout] = useElementSize();
    const { axis, rows } = timeline;
    const rowHeight = HEIGHT / rows.length;
    const labelWidth = isLargeText ? 56 : 44;
    const labelInterval =
        WEEK_DAY_COUNT * Math.ceil(MIN_LABEL_GAP / (WEEK_DAY_COUNT * rowHeight));

    return (
        <View style={{ paddingLeft: labelWidth }}>
            {rows.map(
                (row, index) =>
                    index % labelInterval === 0 && (
                        <View
                            key={row.date}
                            aria-hidden
                            style={[styles.label, { top: (index + 0.5) * rowHeight }]}
                        >
                            <Text variant="axis" color="textSecondary">
                                {formatDate(row.date, "d MMM")}
                            </Text>
                        </View>
                    )
            )}
            <View
                onLayout={handleLayout}
                style={[styles.map, { backgroundColor: theme.border }]}
            >
                <View
                    accessible
                    role="img"
                    aria-label={describeTimeline(rows)}
                    style={StyleSheet.absoluteFill}
                >
                    {width > 0 && (
                        <TimelinePicture
                            timeline={timeline}
                            width={width}
                            rowHeight={rowHeight}
                        />
                    )}
                </View>
                {rows.map((row) => (
                    <View key={row.date} style={{ height: rowHeight }}>
                        <EntryTargets row={row} axis={axis} />
                    </View>
                ))}
            </View>
            <NightAxisLabels axis={axis} style={styles.axis} />
        </View>
    );
};

const styles = StyleSheet.create({
    label: {
        position: "absolute",
        left: 0,
        height: 20,
        marginTop: -10,
        justifyContent: "center"
    },
    map: { borderRadius: RADIUS.sm, overflow: "hidden" },
    axis: { marginTop: SPACING.sm }
});

export default TimelineMap;
