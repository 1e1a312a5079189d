import { getDayBounds, resolveLocalTime } from "../time/localTime";
import { MINUTE_MS } from "../time/units";
import { calculateSunDay } from "./sunDay";

const countMinutesBetween = (start, end) =>
    Math.max(0, Math.round((end - start) / MINUTE_MS));

/**
 * Returns { remainingMin, sunUpMin, polar }. remainingMin runs from wakeTime to sunset, or
 * to local midnight on a date without a sunset; sunUpMin is the part after sunrise.
 */
export const calculateRemainingDaylight = (place, date, wakeTime) => {
    const { sunrise, sunset, polar } = calculateSunDay(place, date);
    if (polar === "polarNight") return { remainingMin: 0, sunUpMin: 0, polar };

    const wakeTimestamp = resolveLocalTime(date, wakeTime, place.timeZone);
    const end = sunset ?? getDayBounds(date, place.timeZone).end;
    const sunUpStart = Math.max(wakeTimestamp, sunrise ?? wakeTimestamp);

    return {
        remainingMin: countMinutesBetween(wakeTimestamp, end),
        sunUpMin: countMinutesBetween(sunUpStart, end),
        polar
    };
};

export const calculateRemainingDaylightMin = (place, date, wakeTime) =>
    calculateRemainingDaylight(place, date, wakeTime).remainingMin;
