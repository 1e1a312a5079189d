import { calculateSeasonEvents } from "../seasons/seasonEvents";
import { calculateSunYear } from "../sun/sunDay";
import { countDaysBetween, fromEpochDay, toEpochDay } from "../time/calendarDate";
import { getLocalDate } from "../time/localTime";
import { countDaysInMonth, listMonths } from "./calendarMonth";
import { getWallMinute } from "./wallMinute";

/**
 * Returns the earliest and latest { date, timestamp } of eventName. Every year has both: at
 * a pole they are its only sunrise or sunset.
 */
const findEventExtremes = (sunDays, eventName, firstEpochDay, timeZone) => {
    let earliest = null;
    let latest = null;

    sunDays.forEach((sunDay, dayIndex) => {
        const timestamp = sunDay[eventName];
        if (timestamp === null) return;

        const epochDay = firstEpochDay + dayIndex;
        const minute = getWallMinute(timestamp, epochDay, timeZone);

        if (!earliest || minute < earliest.minute)
            earliest = { epochDay, timestamp, minute };
        if (!latest || minute > latest.minute) latest = { epochDay, timestamp, minute };
    });

    return [earliest, latest].map(({ epochDay, timestamp }) => ({
        date: fromEpochDay(epochDay),
        timestamp
    }));
};

const calculateMean = (values) =>
    values.reduce((sum, value) => sum + value, 0) / values.length;

/** Returns the mean wall minute of eventName, or null if one of sunDays lacks the event. */
const calculateMeanEventMinute = (sunDays, eventName, firstEpochDay, timeZone) => {
    if (sunDays.some((sunDay) => sunDay[eventName] === null)) return null;

    return calculateMean(
        sunDays.map((sunDay, dayIndex) =>
            getWallMinute(sunDay[eventName], firstEpochDay + dayIndex, timeZone)
        )
    );
};

const calculateMonthAverages = (yearSunDays, year, timeZone) =>
    listMonths(year).map((month) => {
        const firstEpochDay = toEpochDay(`${month}-01`);
        const firstIndex = firstEpochDay - toEpochDay(`${year}-01-01`);
        const sunDays = yearSunDays.slice(
            firstIndex,
            firstIndex + countDaysInMonth(month)
        );
        const countPolarDays = (state) =>
            sunDays.filter(({ polar }) => polar === state).length;

        return {
            month,
            dayLengthMin: calculateMean(sunDays.map((sunDay) => sunDay.dayLengthMin)),
            sunriseMinute: calculateMeanEventMinute(
                sunDays,
                "sunrise",
                firstEpochDay,
                timeZone
            ),
            sunsetMinute: calculateMeanEventMinute(
                sunDays,
                "sunset",
                firstEpochDay,
                timeZone
            ),
            polarDayCount: countPolarDays("polarDay"),
            polarNightCount: countPolarDays("polarNight")
        };
    });

const listSeasonMarkers = (year, timeZone) =>
    Object.entries(calculateSeasonEvents(year)).map(([name, timestamp]) => {
        const date = getLocalDate(timestamp, timeZone);

        return { name, date, dayIndex: countDaysBetween(`${year}-01-01`, date) };
    });

/**
 * Returns { sunDays, seasonMarkers, monthAverages, extremes } of year. Clock times are
 * compared and averaged from their own date's midnight, so a sunset at 00:04 is a late one.
 */
export const calculateYearOverview = (place, year) => {
    const { timeZone } = place;
    const sunDays = calculateSunYear(place, year);
    const firstEpochDay = toEpochDay(`${year}-01-01`);
    const [earliestSunrise, latestSunrise] = findEventExtremes(
        sunDays,
        "sunrise",
        firstEpochDay,
        timeZone
    );
    const [earliestSunset, latestSunset] = findEventExtremes(
        sunDays,
        "sunset",
        firstEpochDay,
        timeZone
    );

    return {
        sunDays,
        seasonMarkers: listSeasonMarkers(year, timeZone),
        monthAverages: calculateMonthAverages(sunDays, year, timeZone),
        extremes: { earliestSunrise, latestSunrise, earliestSunset, latestSunset }
    };
};
