import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import Text from "@/components/Text";
import { EVENT_HORIZON_DAYS, isClockChange } from "@/domain/events/upcomingEvents";
import { addDays, countDaysBetween } from "@/domain/time/calendarDate";
import { useElementSize } from "@/hooks/useElementSize";
import { SEASON_COLORS, SKY_COLORS } from "@/theme/colors";
import { formatDate } from "@/utils/formatDate";

const HEIGHT = 24;
const AXIS_Y = HEIGHT / 2;
const DOT_RADIUS = 5.5;
const INSET = DOT_RADIUS + 1;

/** Marks seasons as dots and clock changes as ticks, on a line of 400 days from today. */
const EventTimeline = ({ events, today }) => {
    const [{ width }, handleLayout] = useElementSize();
    const lastMonth = formatDate(addDays(today, EVENT_HORIZON_DAYS), "MMMM yyyy");

    const getX = (event) =>
        INSET +
        (countDaysBetween(today, event.date) / EVENT_HORIZON_DAYS) * (width - 2 * INSET);

    const renderTick = (event) => (
        <Line
            key={event.key}
            x1={getX(event)}
            x2={getX(event)}
            y1={2}
            y2={HEIGHT - 2}
            stroke={SKY_COLORS.text}
            strokeWidth={1.5}
            strokeLinecap="round"
        />
    );

    const renderDot = (event) => (
        <Circle
            key={event.key}
            cx={getX(event)}
            cy={AXIS_Y}
            r={DOT_RADIUS}
            fill={SEASON_COLORS[event.season]}
            stroke={SKY_COLORS.text}
            strokeWidth={1.5}
        />
    );

    return (
        <View
            accessible
            role="img"
            aria-label={`Timeline of ${events.length} events from today to ${lastMonth}`}
            onLayout={handleLayout}
        >
            <Svg width={width} height={HEIGHT}>
                <Line
                    x2={width}
                    y1={AXIS_Y}
                    y2={AXIS_Y}
                    stroke={SKY_COLORS.text}
                    strokeOpacity={0.4}
                    strokeWidth={1.5}
                />
                {events.filter(isClockChange).map(renderTick)}
                {events.filter((event) => !isClockChange(event)).map(renderDot)}
            </Svg>
            <View style={styles.labels}>
                <Text variant="axis">Now</Text>
                <Text variant="axis">{lastMonth}</Text>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    labels: { flexDirection: "row", justifyContent: "space-between" }
});

export default EventTimeline;
