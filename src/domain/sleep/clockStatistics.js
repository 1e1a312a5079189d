import { wrapMinuteOfDay } from "../time/clockTime";
import { DAY_MIN } from "../time/units";

/** Returns null for an empty array. */
export const calculateMean = (values) =>
    values.length === 0
        ? null
        : values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * Cuts the 24-hour circle at its largest gap and returns minutesOfDay in ascending order
 * from there. Values after the midnight that follows the cut are 1440 or more.
 */
export const unwrapMinutesOfDay = (minutesOfDay) => {
    const sortedMinutes = [...minutesOfDay].sort((first, second) => first - second);
    let cutIndex = 0;
    let largestGapMin =
        sortedMinutes[0] + DAY_MIN - sortedMinutes[sortedMinutes.length - 1];

    for (let index = 1; index < sortedMinutes.length; index++) {
        const gapMin = sortedMinutes[index] - sortedMinutes[index - 1];
        if (gapMin > largestGapMin) {
            largestGapMin = gapMin;
            cutIndex = index;
        }
    }
    return [
        ...sortedMinutes.slice(cutIndex),
        ...sortedMinutes.slice(0, cutIndex).map((minute) => minute + DAY_MIN)
    ];
};

/** Returns { meanMinute, deviationMin } (population deviation), or null without input. */
export const calculateClockStatistics = (minutesOfDay) => {
    if (minutesOfDay.length === 0) return null;

    const minutes = unwrapMinutesOfDay(minutesOfDay);
    const mean = calculateMean(minutes);
    const variance = calculateMean(minutes.map((minute) => (minute - mean) ** 2));

    return { meanMinute: wrapMinuteOfDay(mean), deviationMin: Math.sqrt(variance) };
};
