// An ISO datetime carries its offset: "2027-01-12T07:00:00+01:00". The "recorded"
// accessors return what the clock showed at the time, without any zone lookup.
import { toClockTime, toMinuteOfDay } from "./clockTime";
import { MINUTE_MS } from "./units";

/** Parses "Z", "+01:00" or "-03:30". */
export const parseOffsetMin = (offset) => {
    if (offset === "Z") return 0;
    const magnitudeMin = toMinuteOfDay(offset.slice(1));

    return offset.startsWith("-") ? -magnitudeMin : magnitudeMin;
};

export const toOffsetString = (offsetMin) =>
    `${offsetMin < 0 ? "-" : "+"}${toClockTime(Math.abs(offsetMin))}`;

/** Truncates timestamp to whole seconds. */
export const toIsoDateTime = (timestamp, offsetMin) =>
    new Date(timestamp + offsetMin * MINUTE_MS).toISOString().slice(0, 19) +
    toOffsetString(offsetMin);

export const getRecordedDate = (isoDateTime) => isoDateTime.slice(0, 10);

export const getRecordedClockTime = (isoDateTime) => isoDateTime.slice(11, 16);

export const getRecordedMinuteOfDay = (isoDateTime) =>
    toMinuteOfDay(getRecordedClockTime(isoDateTime));

export const getRecordedOffsetMin = (isoDateTime) =>
    isoDateTime.endsWith("Z") ? 0 : parseOffsetMin(isoDateTime.slice(-6));
