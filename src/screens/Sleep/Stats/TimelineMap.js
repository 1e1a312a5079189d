import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import NightAxisLabels from "@/components/NightAxisLabels";
import Text from "@/components/Text";
import { useElementSize } from "@/hooks/useElementSize";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import RowMarker from "./RowMarker";
import SelectedNight from "./SelectedNight";
import TimelinePicture from "./TimelinePicture";
import { useRowSelection } from "./useRowSelection";

// Multiples of 90, so that every row starts on a whole point.
const HEIGHT = 360;
const NARROW_HEIGHT = 270;
const MIN_LABEL_GAP = 50;
const WEEK_DAY_COUNT = 7;

const describeTimeline = (rows) => {
    const loggedCount = rows.filter((row) => row.sleepDay).length;
    const firstDateText = formatDate(rows[rows.length - 1].date);

    return `Sleep timeline from ${firstDateText} to ${formatDate(rows[0].date)}, with ${loggedCount} of ${rows.length} nights logged.`;
};

/**
 * Every date as one thin row of a single picture. The rows are too thin to be touch targets,
 * so a touch selects one, and SelectedNight shows it at full size.
 */
const TimelineMap = ({ timeline }) => {
    const theme = useTheme();
    const { isLargeText, isNarrow } = useLayout();
    const [{ width }, handleLayout] = useElementSize();
    const { axis, rows } = timeline;
    const height = isNarrow ? NARROW_HEIGHT : HEIGHT;
    const rowHeight = height / rows.length;
    const { index, sharedIndex, selectIndex, gesture } = useRowSelection(rows, rowHeight);
    const labelWidth = isLargeText ? 56 : 44;
    const labelInterval =
        WEEK_DAY_COUNT * Math.ceil(MIN_LABEL_GAP / (WEEK_DAY_COUNT * rowHeight));

    const renderDateLabel = (row, rowIndex) =>
        rowIndex % labelInterval === 0 && (
            <View
                key={row.date}
                aria-hidden
                style={[styles.label, { top: (rowIndex + 0.5) * rowHeight }]}
            >
                <Text variant="axis" color="textSecondary">
                    {formatDate(row.date, "d MMM")}
                </Text>
            </View>
        );

    return (
        <View>
            <SelectedNight
                timeline={timeline}
                index={index}
                barInset={labelWidth}
                onSelect={selectIndex}
            />
            <NightAxisLabels
                axis={axis}
                style={[styles.axis, { marginLeft: labelWidth }]}
            />
            <View style={{ paddingLeft: labelWidth }}>
                {rows.map(renderDateLabel)}
                <GestureDetector gesture={gesture} touchAction="pan-y">
                    <View
                        accessible
                        role="img"
                        aria-label={describeTimeline(rows)}
                        collapsable={false}
                        onLayout={handleLayout}
                    >
                        <View
                            style={[
                                styles.map,
                                { height, backgroundColor: theme.border }
                            ]}
                        >
                            {width > 0 && (
                                <TimelinePicture
                                    timeline={timeline}
                                    width={width}
                                    rowHeight={rowHeight}
                                />
                            )}
                        </View>
                        <RowMarker sharedIndex={sharedIndex} rowHeight={rowHeight} />
                    </View>
                </GestureDetector>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    axis: { marginTop: 2, marginBottom: SPACING.sm },
    label: {
        position: "absolute",
        left: 0,
        height: 20,
        marginTop: -10,
        justifyContent: "center"
    },
    map: { borderRadius: RADIUS.sm, overflow: "hidden" }
});

export default TimelineMap;
