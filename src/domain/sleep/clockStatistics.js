import { calculateMean } from "../calculateMean";
import { wrapMinuteOfDay } from "../time/clockTime";
import { DAY_MIN } from "../time/units";

/** Measures from the first value, so that a shift of all values changes no rounding. */
const calculateVariance = (minutes) => {
    const offsetsMin = minutes.map((minute) => minute - minutes[0]);
    const meanOffsetMin = calculateMean(offsetsMin);

    return calculateMean(offsetsMin.map((offsetMin) => (offsetMin - meanOffsetMin) ** 2));
};

const unwrapFromIndex = (sortedMinutes, index) => [
    ...sortedMinutes.slice(index),
    ...sortedMinutes.slice(0, index).map((minute) => minute + DAY_MIN)
];

/**
 * Cuts the 24-hour circle at its largest gap and returns minutesOfDay in ascending order
 * from there. Values after the midnight that follows the cut are 1440 or more. Among equal
 * gaps the cut with the least variance applies, so the position of midnight has no effect.
 */
export const unwrapMinutesOfDay = (minutesOfDay) => {
    const sortedMinutes = [...minutesOfDay].sort((first, second) => first - second);
    const lastMinute = sortedMinutes[sortedMinutes.length - 1];
    const gapsMin = sortedMinutes.map(
        (minute, index) => minute - (sortedMinutes[index - 1] ?? lastMinute - DAY_MIN)
    );
    const largestGapMin = Math.max(...gapsMin);
    const [minutes = []] = gapsMin
        .flatMap((gapMin, index) =>
            gapMin === largestGapMin ? [unwrapFromIndex(sortedMinutes, index)] : []
        )
        .sort((first, second) => calculateVariance(first) - calculateVariance(second));

    return minutes;
};

/** Returns { meanMinute, deviationMin } (population deviation), or null without input. */
export const calculateClockStatistics = (minutesOfDay) => {
    if (minutesOfDay.length === 0) return null;

    const minutes = unwrapMinutesOfDay(minutesOfDay);

    return {
        meanMinute: wrapMinuteOfDay(calculateMean(minutes)),
        deviationMin: Math.sqrt(calculateVariance(minutes))
    };
};
