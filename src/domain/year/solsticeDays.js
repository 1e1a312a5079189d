import { calculateSolsticeDates } from "../seasons/seasonEvents";
import { calculateSunDay } from "../sun/sunDay";
import { countDaysBetween, getMonth, getYear } from "../time/calendarDate";

// Refraction adds about 0.6 min more at a solstice than at an equinox, which outweighs the
// seasonal change very near the equator.
const EQUATORIAL_LATITUDE_DEG = 1;

const createSolsticeDay = (place, kind, date) => ({
    kind,
    date,
    dayLengthMin: calculateSunDay(place, date).dayLengthMin
});

/** Returns the "longest" and the "shortest" { kind, date, dayLengthMin } of year. */
export const listSolsticeDays = (place, year) => {
    const { summerSolstice, winterSolstice } = calculateSolsticeDates(place, year);

    return [
        createSolsticeDay(place, "longest", summerSolstice),
        createSolsticeDay(place, "shortest", winterSolstice)
    ];
};

/** Returns true where day lengths are so alike that a solstice need not be an extreme. */
export const isNearEquator = (place) => Math.abs(place.lat) < EQUATORIAL_LATITUDE_DEG;

/** Counts the days from date to the next solstice day of kind; 0 on the day itself. */
export const countDaysToSolstice = (place, date, kind) => {
    const findDate = (year) =>
        listSolsticeDays(place, year).find((solsticeDay) => solsticeDay.kind === kind)
            .date;
    const dayCount = countDaysBetween(date, findDate(getYear(date)));

    return dayCount >= 0 ? dayCount : countDaysBetween(date, findDate(getYear(date) + 1));
};

/**
 * Returns { previous, next, changeMin }: the solstice days around date, and the day length
 * gained since `previous`. On a solstice, that day is `next`.
 */
export const calculateSolsticeProgress = (place, date) => {
    const firstYear = getMonth(date) <= 6 ? getYear(date) - 1 : getYear(date);
    const solsticeDays = [firstYear, firstYear + 1]
        .flatMap((year) => listSolsticeDays(place, year))
        .sort((first, second) => countDaysBetween(second.date, first.date));
    const nextIndex = solsticeDays.findIndex((solsticeDay) => solsticeDay.date >= date);
    const previous = solsticeDays[nextIndex - 1];

    return {
        previous,
        next: solsticeDays[nextIndex],
        changeMin: calculateSunDay(place, date).dayLengthMin - previous.dayLengthMin
    };
};
