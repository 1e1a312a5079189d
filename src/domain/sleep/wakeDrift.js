import { getPlanDirection } from "../rhythm/planSchedule";
import { countDaysBetween } from "../time/calendarDate";
import { calculateClockShiftMin, toClockTime } from "../time/clockTime";
import { getRecordedOffsetMin } from "../time/isoDateTime";
import { sliceNightsByDate } from "./nightOrder";
import { groupSleepDays } from "./sleepDays";
import { calculateRecordedTimeStatistics } from "./sleepStatistics";

const SAMPLE_DAY_COUNT = 7;
const MIN_DRIFT_MIN = 45;
const MAX_AGE_DAY_COUNT = 6;
const HINT_INTERVAL_DAY_COUNT = 7;

// A clock change moves the offset by up to 60 minutes; a larger change is travel.
const MAX_OFFSET_CHANGE_MIN = 60;

// Means of 7 values are inexact in binary, and a drift of exactly 45 minutes must count.
const ROUNDING_TOLERANCE_MIN = 1e-6;

/** Returns the latest dayCount sleep days with a wake time up to today, newest first. */
const listLatestWakeDays = (nights, today, dayCount) => {
    const sleepDays = [];

    for (const { date, wakeTime } of nights) {
        if (sleepDays.length === dayCount) break;
        if (!wakeTime || date > today || sleepDays.some((day) => day.date === date))
            continue;

        const [sleepDay] = groupSleepDays(sliceNightsByDate(nights, date, date));
        sleepDays.push(sleepDay);
    }
    return sleepDays;
};

const hasTimeZoneChange = (wakeTimes) => {
    const offsetsMin = wakeTimes.map(getRecordedOffsetMin);

    return Math.max(...offsetsMin) - Math.min(...offsetsMin) > MAX_OFFSET_CHANGE_MIN;
};

/**
 * Compares the latest 7 wake times with the 7 before. Returns { shiftMin, previousWakeTime,
 * recentWakeTime }, or null unless there is a drift that neither travel nor activePlan explains.
 */
export const detectWakeDrift = (nights, today, activePlan) => {
    const sleepDays = listLatestWakeDays(nights, today, 2 * SAMPLE_DAY_COUNT);
    if (sleepDays.length < 2 * SAMPLE_DAY_COUNT) return null;
    if (countDaysBetween(sleepDays[0].date, today) > MAX_AGE_DAY_COUNT) return null;

    const wakeTimes = sleepDays.map((day) => day.wakeTime);
    if (hasTimeZoneChange(wakeTimes)) return null;

    const recent = calculateRecordedTimeStatistics(wakeTimes.slice(0, SAMPLE_DAY_COUNT));
    const previous = calculateRecordedTimeStatistics(wakeTimes.slice(SAMPLE_DAY_COUNT));
    const shiftMin = calculateClockShiftMin(previous.meanMinute, recent.meanMinute);
    if (Math.abs(shiftMin) < MIN_DRIFT_MIN - ROUNDING_TOLERANCE_MIN) return null;
    if (activePlan && getPlanDirection(activePlan) === Math.sign(shiftMin)) return null;

    return {
        shiftMin,
        previousWakeTime: toClockTime(previous.meanMinute),
        recentWakeTime: toClockTime(recent.meanMinute)
    };
};

/** A hint stays for the day on which it was shown, unless dismissed, then waits 7 days. */
export const canShowDriftHint = ({ driftHintShownDate, isDriftHintDismissed }, today) => {
    if (driftHintShownDate === null) return true;
    if (driftHintShownDate === today) return !isDriftHintDismissed;

    // A date recorded under a wrong device clock can be far in the future.
    return (
        Math.abs(countDaysBetween(driftHintShownDate, today)) >= HINT_INTERVAL_DAY_COUNT
    );
};
