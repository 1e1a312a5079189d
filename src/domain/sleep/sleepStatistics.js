import { calculateMean } from "../calculateMean";
import { toClockTime } from "../time/clockTime";
import { getRecordedMinuteOfDay } from "../time/isoDateTime";
import { calculateClockStatistics } from "./clockStatistics";
import { groupSleepDays } from "./sleepDays";

const MIN_STATISTICS_NIGHT_COUNT = 3;

// The wake-time deviation at which the regularity score reaches 0.
const ZERO_REGULARITY_DEVIATION_MIN = 120;

/** Returns calculateClockStatistics of the recorded times; null values are skipped. */
export const calculateRecordedTimeStatistics = (isoDateTimes) =>
    calculateClockStatistics(isoDateTimes.filter(Boolean).map(getRecordedMinuteOfDay));

export const calculateAverageDurationMin = (sleepDays) =>
    calculateMean(
        sleepDays.map((day) => day.durationMin).filter((duration) => duration !== null)
    );

const calculateRegularityScore = (deviationMin) =>
    Math.round(100 - Math.min(100, (deviationMin * 100) / ZERO_REGULARITY_DEVIATION_MIN));

/** Returns the average duration, bedtime and wake time; each is null without a value. */
export const calculateSleepAverages = (sleepDays) => {
    const bed = calculateRecordedTimeStatistics(sleepDays.map((day) => day.bedtime));
    const wake = calculateRecordedTimeStatistics(sleepDays.map((day) => day.wakeTime));

    return {
        averageDurationMin: calculateAverageDurationMin(sleepDays),
        averageBedtime: bed && toClockTime(bed.meanMinute),
        averageWakeTime: wake && toClockTime(wake.meanMinute)
    };
};

/** Returns the population deviation of the wake times, or null below 3 of them. */
export const calculateWakeDeviationMin = (sleepDays) => {
    const wakeTimes = sleepDays.map((day) => day.wakeTime).filter(Boolean);

    return wakeTimes.length < MIN_STATISTICS_NIGHT_COUNT
        ? null
        : calculateRecordedTimeStatistics(wakeTimes).deviationMin;
};

/**
 * Returns null below 3 dates with a time. A field is null when no date supplies it, and
 * regularityScore is null below 3 wake times.
 */
export const calculateSleepStatistics = (nights) => {
    const sleepDays = groupSleepDays(nights).filter((day) => day.bedtime || day.wakeTime);
    if (sleepDays.length < MIN_STATISTICS_NIGHT_COUNT) return null;

    const deviationMin = calculateWakeDeviationMin(sleepDays);

    return {
        ...calculateSleepAverages(sleepDays),
        regularityScore:
            deviationMin === null ? null : calculateRegularityScore(deviationMin)
    };
};
