import { calculateMean } from "../calculateMean";
import { calculateSunDays } from "../sun/sunDay";
import { roundToMinute } from "../time/localTime";
import { MINUTE_MS } from "../time/units";
import { getWakeTimestamp } from "./nightLight";
import { groupRowsByPlace } from "./sleepTimeline";

const compareRunWithSun = ({ place, rows }) => {
    if (!place) return [];

    const firstDate = rows[rows.length - 1].date;
    const sunDays = calculateSunDays(place, firstDate, rows.length).reverse();

    return rows.flatMap(({ sleepDay }, index) => {
        const { sunrise, sunset } = sunDays[index];
        if (!sleepDay?.wakeTime || sunrise === null || sunset === null) return [];

        const wakeTimestamp = getWakeTimestamp(sleepDay);
        return {
            afterSunriseMin: (wakeTimestamp - roundToMinute(sunrise)) / MINUTE_MS,
            sunUpMin: Math.max(0, sunset - Math.max(wakeTimestamp, sunrise)) / MINUTE_MS
        };
    });
};

/**
 * Returns the means { afterSunriseMin, sunUpMin } over the timeline rows that have a wake
 * time, a sunrise and a sunset, or null without such a row. afterSunriseMin is negative for
 * waking before sunrise; sunUpMin is the time that the sun is up after waking.
 */
export const calculateSunriseStatistics = (rows) => {
    const comparisons = groupRowsByPlace(rows).flatMap(compareRunWithSun);
    if (comparisons.length === 0) return null;

    return {
        afterSunriseMin: calculateMean(comparisons.map((day) => day.afterSunriseMin)),
        sunUpMin: calculateMean(comparisons.map((day) => day.sunUpMin))
    };
};
