import { addDays, countDaysBetween, getYear } from "../time/calendarDate";
import { getLocalDate } from "../time/localTime";
import { calculateSeasonEvents, isSouthernHemisphere } from "./seasonEvents";

export const SEASON_NAMES = ["winter", "spring", "summer", "autumn"];

const QUARTERS = [
    { type: "marchEquinox", month: "03", north: "spring", south: "autumn" },
    { type: "juneSolstice", month: "06", north: "summer", south: "winter" },
    { type: "septemberEquinox", month: "09", north: "autumn", south: "spring" },
    { type: "decemberSolstice", month: "12", north: "winter", south: "summer" }
];

const getSeasonName = (quarter, place) =>
    isSouthernHemisphere(place) ? quarter.south : quarter.north;

const listAstronomicalStarts = (place, year) => {
    const timestamps = calculateSeasonEvents(year);

    return QUARTERS.map((quarter) => ({
        type: quarter.type,
        season: getSeasonName(quarter, place),
        date: getLocalDate(timestamps[quarter.type], place.timeZone),
        timestamp: timestamps[quarter.type]
    }));
};

const listMeteorologicalStarts = (place, year) =>
    QUARTERS.map((quarter) => ({
        type: "meteorologicalStart",
        season: getSeasonName(quarter, place),
        date: `${year}-${quarter.month}-01`,
        timestamp: null
    }));

/** Returns the four { type, season, date, timestamp } of year in ascending order. */
export const listSeasonStarts = (place, year, seasonMode) =>
    seasonMode === "astronomical"
        ? listAstronomicalStarts(place, year)
        : listMeteorologicalStarts(place, year);

/** Returns the season that contains date; progress is in [0, 1), by calendar days. */
export const findSeason = (place, date, seasonMode) => {
    const starts = [-1, 0, 1].flatMap((yearOffset) =>
        listSeasonStarts(place, getYear(date) + yearOffset, seasonMode)
    );
    const nextIndex = starts.findIndex((start) => start.date > date);
    const current = starts[nextIndex - 1];
    const next = starts[nextIndex];

    return {
        name: current.season,
        startDate: current.date,
        // An astronomical season ends during the date on which the next one starts.
        endDate: seasonMode === "astronomical" ? next.date : addDays(next.date, -1),
        progress:
            countDaysBetween(current.date, date) /
            countDaysBetween(current.date, next.date),
        remainingDayCount: countDaysBetween(date, next.date),
        nextName: next.season,
        nextStartDate: next.date
    };
};
