import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import PhaseBar from "@/components/PhaseBar";
import Text from "@/components/Text";
import { compareDaysAroundClockChange } from "@/domain/events/clockChangeEffects";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { RADIUS, SPACING } from "@/theme/metrics";
import { formatShift } from "@/utils/formatShift";
import { formatHour } from "@/utils/formatTime";

import SunTimesLine from "./SunTimesLine";

const AXIS_HOURS = [6, 12, 18];
const BAR_HEIGHT = 24;

const describeShift = (shiftMin, sunDay) => {
    if (sunDay.polar !== "none") return "The sun neither rises nor sets on that day.";

    const effect =
        shiftMin > 0
            ? "darker mornings, lighter evenings"
            : "lighter mornings, darker evenings";
    return `Sunrise and sunset move about ${formatShift(shiftMin)}: ${effect}.`;
};

const DaylightShiftCard = ({ clockChange, place }) => {
    const hour24 = useSelector(selectHour24);
    const { before, after } = useMemo(
        () => compareDaysAroundClockChange(place, clockChange),
        [place, clockChange]
    );

    return (
        <Card title="What it does to the light">
            <Text>{describeShift(clockChange.shiftMin, after.sunDay)}</Text>
            <View style={styles.chart}>
                <SunTimesLine day={before} timeZone={place.timeZone} />
                <PhaseBar
                    segments={before.segments}
                    height={BAR_HEIGHT}
                    radius={RADIUS.sm}
                />
                <View aria-hidden style={styles.axis}>
                    {AXIS_HOURS.map((hour) => (
                        <Text
                            key={hour}
                            variant="axis"
                            color="textSecondary"
                            style={styles.hour}
                        >
                            {formatHour(hour, hour24)}
                        </Text>
                    ))}
                </View>
                <PhaseBar
                    segments={after.segments}
                    height={BAR_HEIGHT}
                    radius={RADIUS.sm}
                />
                <SunTimesLine day={after} timeZone={place.timeZone} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    chart: { gap: SPACING.xs },
    // Labels a quarter of the day wide are centered on 06:00, 12:00 and 18:00.
    axis: { flexDirection: "row", justifyContent: "center" },
    hour: { width: "25%", textAlign: "center" }
});

export default DaylightShiftCard;
