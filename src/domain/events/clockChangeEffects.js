import { calculatePhaseSegments } from "../sun/phaseSegments";
import { calculateSunDay } from "../sun/sunDay";
import { addDays, toEpochDay } from "../time/calendarDate";
import { toClockTime } from "../time/clockTime";
import { getLocalDate, getLocalMinuteOfDay } from "../time/localTime";
import { getOffsetMin } from "../time/timeZone";
import { DAY_MS, MINUTE_MS } from "../time/units";

/** Returns the clock times { from, to } between which the clocks of timeZone jump. */
export const getClockJump = ({ timestamp, shiftMin }, timeZone) => {
    const toMinute = getLocalMinuteOfDay(timestamp, timeZone);

    return { from: toClockTime(toMinute - shiftMin), to: toClockTime(toMinute) };
};

/** The segments span 00:00 to 24:00 at offsetMin, so that two days share one clock axis. */
const calculateDayAtOffset = (place, date, offsetMin) => {
    const start = toEpochDay(date) * DAY_MS - offsetMin * MINUTE_MS;

    return {
        date,
        sunDay: calculateSunDay(place, date),
        segments: calculatePhaseSegments(place, start, start + DAY_MS)
    };
};

/** Returns { before, after }: the last day on the old time and the first on the new. */
export const compareDaysAroundClockChange = (place, { timestamp, shiftMin }) => {
    const offsetAfterMin = getOffsetMin(place.timeZone, timestamp);
    // A change before midnight first affects the daylight of the next date.
    const dateAfter = getLocalDate(timestamp + DAY_MS / 2, place.timeZone);

    return {
        before: calculateDayAtOffset(
            place,
            addDays(dateAfter, -1),
            offsetAfterMin - shiftMin
        ),
        after: calculateDayAtOffset(place, dateAfter, offsetAfterMin)
    };
};
