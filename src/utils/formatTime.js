import { countDaysBetween } from "@/domain/time/calendarDate";
import { toOffsetString } from "@/domain/time/isoDateTime";
import { getLocalClockTime, getLocalDate, roundToMinute } from "@/domain/time/localTime";

import { formatSignedInteger } from "./formatNumber";

const getHour12Parts = (hour) => ({
    hour12: hour % 12 || 12,
    period: hour % 24 < 12 ? "AM" : "PM"
});

/** Returns "19:05" or "7:05 PM" for the clock time "19:05". */
export const formatClockTime = (clockTime, hour24) => {
    if (hour24) return clockTime;

    const { hour12, period } = getHour12Parts(Number(clockTime.slice(0, 2)));
    return `${hour12}${clockTime.slice(2)} ${period}`;
};

/** Returns an axis label, "18:00" or "6 PM", for an hour from 0 to 24. */
export const formatHour = (hour, hour24) => {
    if (hour24) return `${String(hour).padStart(2, "0")}:00`;

    const { hour12, period } = getHour12Parts(hour);
    return `${hour12} ${period}`;
};

/** Returns the clock time of timestamp in timeZone, rounded to the nearest minute. */
export const formatTime = (timestamp, timeZone, hour24) =>
    formatClockTime(getLocalClockTime(timestamp, timeZone), hour24);

/** Returns "+1 day" or "−1 day" when timestamp displays on another date, else null. */
export const formatDayOffset = (timestamp, date, timeZone) => {
    const dayCount = countDaysBetween(
        date,
        getLocalDate(roundToMinute(timestamp), timeZone)
    );

    return dayCount === 0 ? null : `${formatSignedInteger(dayCount)} day`;
};

/** Returns "UTC+01:00". */
export const formatUtcOffset = (offsetMin) =>
    `UTC${toOffsetString(offsetMin).replace("-", "−")}`;

export const formatTimeZoneName = (timeZone) => timeZone.replace(/_/g, " ");
