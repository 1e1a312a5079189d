import { getNightClockTimes } from "@/domain/sleep/nightTimes";
import { getYear } from "@/domain/time/calendarDate";

import { formatDate } from "./formatDate";
import { formatDuration } from "./formatDuration";
import { formatClockTime } from "./formatTime";

/** Returns "23:30 – 07:00", "In bed at 23:30", "Woke at 07:00", or null without times. */
export const formatSleepClockTimes = ({ bedtime, wakeTime }, hour24) => {
    if (bedtime && wakeTime) {
        return `${formatClockTime(bedtime, hour24)} – ${formatClockTime(wakeTime, hour24)}`;
    }
    if (bedtime) return `In bed at ${formatClockTime(bedtime, hour24)}`;
    return wakeTime && `Woke at ${formatClockTime(wakeTime, hour24)}`;
};

export const formatNightTimes = (night, hour24) =>
    formatSleepClockTimes(getNightClockTimes(night), hour24);

/** Formats date with a date-fns pattern, and appends its year unless it is today's. */
export const formatLogDate = (date, pattern, today) =>
    formatDate(date, getYear(date) === getYear(today) ? pattern : `${pattern} yyyy`);

/** Takes the result of calculateWakeAfterSunriseMin. */
export const formatWakeAgainstSunrise = (afterSunriseMin) => {
    if (afterSunriseMin === 0) return "You woke at sunrise";

    const relation = afterSunriseMin > 0 ? "after" : "before";
    return `You woke ${formatDuration(Math.abs(afterSunriseMin))} ${relation} sunrise`;
};
