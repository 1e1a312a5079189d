import { addDays } from "../time/calendarDate";
import { toClockTime } from "../time/clockTime";
import { getRecordedMinuteOfDay } from "../time/isoDateTime";
import { unwrapMinutesOfDay } from "./clockStatistics";
import { sliceNightsByDate } from "./nightOrder";
import { groupSleepDays } from "./sleepDays";

const LOOKBACK_DAY_COUNT = 14;
const MIN_NIGHT_COUNT = 3;
const ROUNDING_STEP_MIN = 5;

// The median, unlike the mean, is not moved by one late night.
const calculateMedianClockTime = (isoDateTimes) => {
    const minutes = unwrapMinutesOfDay(isoDateTimes.map(getRecordedMinuteOfDay));
    const middleIndex = (minutes.length - 1) / 2;
    const medianMinute =
        (minutes[Math.floor(middleIndex)] + minutes[Math.ceil(middleIndex)]) / 2;

    return toClockTime(Math.round(medianMinute / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN);
};

/**
 * Returns the usual { bedtime, wakeTime } of the 14 dates before date as clock times, or
 * null when fewer than 3 of them have both times. nights are newest first.
 */
export const calculateUsualTimes = (nights, date) => {
    const recentNights = sliceNightsByDate(
        nights,
        addDays(date, -LOOKBACK_DAY_COUNT),
        addDays(date, -1)
    );
    const sleepDays = groupSleepDays(recentNights).filter(
        (day) => day.bedtime && day.wakeTime
    );
    if (sleepDays.length < MIN_NIGHT_COUNT) return null;

    return {
        bedtime: calculateMedianClockTime(sleepDays.map((day) => day.bedtime)),
        wakeTime: calculateMedianClockTime(sleepDays.map((day) => day.wakeTime))
    };
};
