// A date is "YYYY-MM-DD". Arithmetic is in UTC, so the device's zone cannot affect it.
import { DAY_MS } from "./units";

/** Returns the number of days from 1970-01-01 to date. */
export const toEpochDay = (date) => Date.parse(date) / DAY_MS;

export const fromEpochDay = (epochDay) =>
    new Date(epochDay * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date, dayCount) => fromEpochDay(toEpochDay(date) + dayCount);

/** Returns a negative count when endDate is before startDate. */
export const countDaysBetween = (startDate, endDate) =>
    toEpochDay(endDate) - toEpochDay(startDate);

export const getYear = (date) => Number(date.slice(0, 4));

/** Returns 1 for January to 12 for December. */
export const getMonth = (date) => Number(date.slice(5, 7));

export const getDayOfMonth = (date) => Number(date.slice(8, 10));

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = (date) => new Date(date).getUTCDay();

/** Returns dayCount consecutive dates in ascending order. */
export const listDates = (firstDate, dayCount) => {
    const firstEpochDay = toEpochDay(firstDate);

    return Array.from({ length: dayCount }, (_, index) =>
        fromEpochDay(firstEpochDay + index)
    );
};

export const countDaysInYear = (year) =>
    countDaysBetween(`${year}-01-01`, `${year + 1}-01-01`);
