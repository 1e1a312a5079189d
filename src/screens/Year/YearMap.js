import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { useSelector } from "react-redux";

import Text from "@/components/Text";
import { countDaysInYear } from "@/domain/time/calendarDate";
import { toMinuteOfDay } from "@/domain/time/clockTime";
import { DAY_MIN, HOUR_MIN } from "@/domain/time/units";
import { calculateYearMap } from "@/domain/year/yearMap";
import { useTheme } from "@/hooks/useTheme";
import { selectHour24, selectPrimaryWakeTime } from "@/state/reducers/settingsReducer";
import { PHASE_COLORS, SKY_COLORS, applyOpacity } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { formatClockTime, formatHour } from "@/utils/formatTime";

import ChartFrame from "./ChartFrame";
import { createLayerPath } from "./yearMapGeometry";

const HEIGHT = 260;
const TICK_HOURS = [0, 6, 12, 18, 24];

const getY = (minuteOfDay) => (HEIGHT * minuteOfDay) / DAY_MIN;

/** Draws the light of every date and clock time. todayIndex is null in another year. */
const YearMap = ({ place, year, todayIndex, label }) => {
    const theme = useTheme();
    const hour24 = useSelector(selectHour24);
    const wakeTime = useSelector(selectPrimaryWakeTime);
    const paths = useMemo(
        () =>
            calculateYearMap(place, year).map(({ phase, columns }) => (
                <Path
                    key={phase}
                    d={createLayerPath(columns)}
                    fill={PHASE_COLORS[phase]}
                />
            )),
        [place, year]
    );
    const dayCount = countDaysInYear(year);
    const wakeText = `You wake at ${formatClockTime(wakeTime, hour24)}`;
    const wakeY = getY(toMinuteOfDay(wakeTime));
    const wakeLine = { x1: "0%", x2: "100%", y1: wakeY, y2: wakeY, strokeWidth: 1.5 };
    const ticks = TICK_HOURS.map((hour) => ({
        label: formatHour(hour, hour24),
        y: getY(hour * HOUR_MIN)
    }));

    // Each tag lies on the side of its line that has more room.
    const wakeTagPosition =
        wakeY < HEIGHT / 2
            ? { top: wakeY + SPACING.xs }
            : { bottom: HEIGHT - wakeY + SPACING.xs };
    const todayPercent = (100 * (todayIndex + 0.5)) / dayCount;
    const todayTagPosition =
        todayPercent < 50
            ? { left: `${todayPercent}%` }
            : { right: `${100 - todayPercent}%` };
    const todayTagEdge =
        wakeY < HEIGHT / 2 ? { bottom: SPACING.sm } : { top: SPACING.sm };

    const renderTag = (text, color, style) => (
        <View style={[styles.tag, { backgroundColor: theme.surface }, style]}>
            <Text variant="axis" color={color}>
                {text}
            </Text>
        </View>
    );

    return (
        <ChartFrame ticks={ticks}>
            <View
                accessible
                role="img"
                aria-label={`${label} ${wakeText}.`}
                style={styles.map}
            >
                <Svg
                    width="100%"
                    height={HEIGHT}
                    viewBox={`0 0 ${dayCount} ${DAY_MIN}`}
                    preserveAspectRatio="none"
                >
                    {paths}
                </Svg>
                {/* Two alternating dashes keep the line visible on both day and night. */}
                <Svg width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
                    <Line {...wakeLine} stroke={SKY_COLORS.text} />
                    <Line
                        {...wakeLine}
                        stroke={PHASE_COLORS.nautical}
                        strokeDasharray="4 4"
                    />
                </Svg>
                {todayIndex !== null && (
                    <>
                        <View style={[styles.todayLine, { left: `${todayPercent}%` }]} />
                        {renderTag("Today", "text", [todayTagPosition, todayTagEdge])}
                    </>
                )}
                {renderTag(wakeText, "sleep", [styles.wakeTag, wakeTagPosition])}
            </View>
        </ChartFrame>
    );
};

const styles = StyleSheet.create({
    map: {
        borderRadius: RADIUS.sm,
        overflow: "hidden",
        backgroundColor: PHASE_COLORS.night
    },
    todayLine: {
        position: "absolute",
        top: 0,
        bottom: 0,
        width: 3,
        marginLeft: -1.5,
        borderLeftWidth: 0.75,
        borderRightWidth: 0.75,
        borderColor: applyOpacity(PHASE_COLORS.night, 0.5),
        backgroundColor: SKY_COLORS.text
    },
    tag: {
        position: "absolute",
        marginHorizontal: SPACING.xs,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.pill
    },
    wakeTag: { alignSelf: "center" }
});

export default YearMap;
