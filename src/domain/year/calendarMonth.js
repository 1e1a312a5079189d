// A month is "YYYY-MM".
import { countDaysBetween, getMonth, getYear } from "../time/calendarDate";

const MONTHS_PER_YEAR = 12;

/** Returns the month that contains date. */
export const toMonth = (date) => date.slice(0, 7);

export const addMonths = (month, monthCount) => {
    const timestamp = Date.UTC(getYear(month), getMonth(month) - 1 + monthCount);

    return toMonth(new Date(timestamp).toISOString());
};

export const countDaysInMonth = (month) =>
    countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);

export const listMonths = (year) =>
    Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01`, index));
