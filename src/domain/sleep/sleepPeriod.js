import { addDays } from "../time/calendarDate";
import { sliceNightsByDate } from "./nightOrder";

/** Returns the first of the dayCount calendar dates that end on lastDate. */
export const getPeriodStartDate = (lastDate, dayCount) => addDays(lastDate, 1 - dayCount);

/** Returns the nights of the dayCount calendar dates that end on lastDate. */
export const sliceRecentNights = (nights, lastDate, dayCount) =>
    sliceNightsByDate(nights, getPeriodStartDate(lastDate, dayCount), lastDate);
