import { calculateMean } from "../calculateMean";
import { calculateSeasonEvents } from "../seasons/seasonEvents";
import { calculateSunYear } from "../sun/sunDay";
import { countDaysBetween, fromEpochDay } from "../time/calendarDate";
import { getLocalDate } from "../time/localTime";
import { DAY_MIN } from "../time/units";
import { getWallMinute } from "../time/wallMinute";
import { countDaysInMonth, listMonths } from "./calendarMonth";

/**
 * Returns { timestamp, epochDay, minute } for each of sunDays that has eventName. `minute`
 * counts from 00:00 on the date of solar noon, so a sunset at 00:04 is a late one.
 */
const listEvents = (sunDays, eventName, timeZone) =>
    sunDays
        .filter((sunDay) => sunDay[eventName] !== null)
        .map((sunDay) => {
            const timestamp = sunDay[eventName];
            const epochDay = Math.floor(
                getWallMinute(sunDay.solarNoon, 0, timeZone) / DAY_MIN
            );

            return {
                timestamp,
                epochDay,
                minute: getWallMinute(timestamp, epochDay, timeZone)
            };
        });

/** Returns the { date, timestamp } of the event whose minute selectMinute picks. */
const findExtremeEvent = (events, selectMinute) => {
    const minutes = events.map(({ minute }) => minute);
    const { epochDay, timestamp } = events[minutes.indexOf(selectMinute(...minutes))];

    return { date: fromEpochDay(epochDay), timestamp };
};

// Every year has both events: a pole has one sunrise and one sunset.
const findExtremes = (sunDays, timeZone) => {
    const sunrises = listEvents(sunDays, "sunrise", timeZone);
    const sunsets = listEvents(sunDays, "sunset", timeZone);

    return {
        earliestSunrise: findExtremeEvent(sunrises, Math.min),
        latestSunrise: findExtremeEvent(sunrises, Math.max),
        earliestSunset: findExtremeEvent(sunsets, Math.min),
        latestSunset: findExtremeEvent(sunsets, Math.max)
    };
};

/** Returns null if one of sunDays lacks eventName. */
const calculateMeanEventMinute = (sunDays, eventName, timeZone) => {
    const events = listEvents(sunDays, eventName, timeZone);

    if (events.length < sunDays.length) return null;
    return calculateMean(events.map(({ minute }) => minute));
};

const countPolarDays = (sunDays, polarState) =>
    sunDays.filter(({ polar }) => polar === polarState).length;

const calculateMonthAverages = (yearSunDays, year, timeZone) =>
    listMonths(year).map((month) => {
        const firstIndex = countDaysBetween(`${year}-01-01`, `${month}-01`);
        const sunDays = yearSunDays.slice(
            firstIndex,
            firstIndex + countDaysInMonth(month)
        );

        return {
            month,
            dayLengthMin: calculateMean(sunDays.map((sunDay) => sunDay.dayLengthMin)),
            sunriseMinute: calculateMeanEventMinute(sunDays, "sunrise", timeZone),
            sunsetMinute: calculateMeanEventMinute(sunDays, "sunset", timeZone),
            polarDayCount: countPolarDays(sunDays, "polarDay"),
            polarNightCount: countPolarDays(sunDays, "polarNight")
        };
    });

const listSeasonMarkers = (year, timeZone) =>
    Object.entries(calculateSeasonEvents(year)).map(([name, timestamp]) => {
        const date = getLocalDate(timestamp, timeZone);

        return { name, date, dayIndex: countDaysBetween(`${year}-01-01`, date) };
    });

/** Returns { sunDays, seasonMarkers, monthAverages, extremes } of year. */
export const calculateYearOverview = (place, year) => {
    const sunDays = calculateSunYear(place, year);

    return {
        sunDays,
        seasonMarkers: listSeasonMarkers(year, place.timeZone),
        monthAverages: calculateMonthAverages(sunDays, year, place.timeZone),
        extremes: findExtremes(sunDays, place.timeZone)
    };
};
