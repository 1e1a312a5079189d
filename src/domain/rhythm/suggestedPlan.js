import { groupSleepDays } from "../sleep/sleepDays";
import { sliceRecentNights } from "../sleep/sleepPeriod";
import { calculateRecordedTimeStatistics } from "../sleep/sleepStatistics";
import { toClockTime, toMinuteOfDay } from "../time/clockTime";

const AVERAGE_DAY_COUNT = 7;
const ROUNDING_MIN = 5;
const DEFAULT_SHIFT_MIN = -60;
const DEFAULT_STEP_MIN = 15;
const DEFAULT_DAYS_PER_STEP = 3;

/** Returns the mean wake time of the 7 dates up to today, to 5 minutes, or null. */
export const calculateRecentWakeTime = (nights, today) => {
    const sleepDays = groupSleepDays(sliceRecentNights(nights, today, AVERAGE_DAY_COUNT));
    const wake = calculateRecordedTimeStatistics(sleepDays.map((day) => day.wakeTime));

    return wake && toClockTime(Math.round(wake.meanMinute / ROUNDING_MIN) * ROUNDING_MIN);
};

/** Returns the initial values of the setup form. */
export const createSuggestedPlan = (currentWake, today) => ({
    currentWake,
    targetWake: toClockTime(toMinuteOfDay(currentWake) + DEFAULT_SHIFT_MIN),
    stepMin: DEFAULT_STEP_MIN,
    daysPerStep: DEFAULT_DAYS_PER_STEP,
    startDate: today
});
