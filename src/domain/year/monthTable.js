import { calculatePhaseSegments } from "../sun/phaseSegments";
import { calculateSunDays } from "../sun/sunDay";
import { addDays, listDates } from "../time/calendarDate";
import { getDayBounds } from "../time/localTime";
import { listClockChanges } from "../time/timeZone";
import { countDaysInMonth } from "./calendarMonth";

/**
 * Returns { date, sunDay, changeMin, segments, clockShiftMin } for each date of month.
 * changeMin is the day length gained since the date before; clockShiftMin is null on a date
 * without a clock change.
 */
export const calculateMonthTable = (place, month) => {
    const firstDate = `${month}-01`;
    const dayCount = countDaysInMonth(month);
    const sunDays = calculateSunDays(place, addDays(firstDate, -1), dayCount + 1);

    const rows = listDates(firstDate, dayCount).map((date, index) => {
        const sunDay = sunDays[index + 1];
        const { start, end } = getDayBounds(date, place.timeZone);
        // listClockChanges excludes its start, and some zones change at midnight.
        const [clockChange] = listClockChanges(place.timeZone, start - 1, end - 1);

        return {
            date,
            sunDay,
            changeMin: sunDay.dayLengthMin - sunDays[index].dayLengthMin,
            segments: calculatePhaseSegments(place, start, end),
            clockShiftMin: clockChange?.shiftMin ?? null
        };
    });

    // A date that the zone skipped (Pacific/Apia, 2011-12-30) has no segments.
    return rows.filter(({ segments }) => segments.length > 0);
};
