// A clock time is "HH:mm". A minute of day counts from 00:00 on the clock face.
import { DAY_MIN, HOUR_MIN } from "./units";

/** Reduces any minute count to [0, 1440). */
export const wrapMinuteOfDay = (minuteCount) =>
    ((minuteCount % DAY_MIN) + DAY_MIN) % DAY_MIN;

export const toMinuteOfDay = (clockTime) =>
    Number(clockTime.slice(0, 2)) * HOUR_MIN + Number(clockTime.slice(3, 5));

/** Rounds minuteCount to the nearest minute and wraps it around midnight. */
export const toClockTime = (minuteCount) => {
    const minuteOfDay = wrapMinuteOfDay(Math.round(minuteCount));
    const hour = String(Math.floor(minuteOfDay / HOUR_MIN)).padStart(2, "0");
    const minute = String(minuteOfDay % HOUR_MIN).padStart(2, "0");

    return `${hour}:${minute}`;
};

/** Returns the shorter signed distance around the clock face, in [-720, 720). */
export const calculateClockShiftMin = (fromMinute, toMinute) =>
    wrapMinuteOfDay(toMinute - fromMinute + DAY_MIN / 2) - DAY_MIN / 2;
