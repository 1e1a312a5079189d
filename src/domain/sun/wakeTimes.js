import { toClockTime, toMinuteOfDay } from "../time/clockTime";
import { HOUR_MIN } from "../time/units";

export const WAKE_TIME_STEP_MIN = 15;

export const roundWakeTime = (clockTime) =>
    toClockTime(
        Math.round(toMinuteOfDay(clockTime) / WAKE_TIME_STEP_MIN) * WAKE_TIME_STEP_MIN
    );

/**
 * Returns the nearest step before (direction −1) or after (direction 1) clockTime that is
 * not in wakeTimes. clockTime can lie between steps when it comes from a backup.
 */
export const stepWakeTime = (wakeTimes, clockTime, direction) => {
    const roundAgainstDirection = direction > 0 ? Math.floor : Math.ceil;
    const stepIndex = roundAgainstDirection(
        toMinuteOfDay(clockTime) / WAKE_TIME_STEP_MIN
    );
    const candidate = toClockTime((stepIndex + direction) * WAKE_TIME_STEP_MIN);

    return wakeTimes.includes(candidate)
        ? stepWakeTime(wakeTimes, candidate, direction)
        : candidate;
};

/** Returns an unused wake time, an hour or more after the last of wakeTimes. */
export const suggestWakeTime = (wakeTimes) => {
    const lastMinute = toMinuteOfDay(wakeTimes[wakeTimes.length - 1]);
    const precedingStep = toClockTime(lastMinute + HOUR_MIN - WAKE_TIME_STEP_MIN);

    return stepWakeTime(wakeTimes, precedingStep, 1);
};
