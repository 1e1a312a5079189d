import { calculatePhaseSegments } from "../sun/phaseSegments";
import { calculateSunDay } from "../sun/sunDay";
import { addDays, toEpochDay } from "../time/calendarDate";
import { toClockTime } from "../time/clockTime";
import { getRecordedMinuteOfDay, getRecordedOffsetMin } from "../time/isoDateTime";
import { resolveLocalTime, roundToMinute } from "../time/localTime";
import { getOffsetMin } from "../time/timeZone";
import { DAY_MIN, MINUTE_MS } from "../time/units";
import { getWallMinute } from "../time/wallMinute";

/**
 * Returns the place whose light matches the clock of night: selectedPlace, else the first
 * of places with the night's offset, else null. A night without times takes selectedPlace.
 */
export const findLightPlace = (night, selectedPlace, places) => {
    const isoDateTime = night.wakeTime ?? night.bedtime;
    if (!isoDateTime) return selectedPlace;

    const hasNightOffset = (place) =>
        getOffsetMin(place.timeZone, Date.parse(isoDateTime)) ===
        getRecordedOffsetMin(isoDateTime);

    if (selectedPlace && hasNightOffset(selectedPlace)) return selectedPlace;
    return places.find(hasNightOffset) ?? null;
};

const toTimestamp = (axisMinute, date, timeZone) =>
    resolveLocalTime(
        addDays(date, Math.floor(axisMinute / DAY_MIN)),
        toClockTime(axisMinute),
        timeZone
    );

/** Returns consecutive { phase, startMin, endMin } that fill the axis of a wake date. */
export const calculateAxisPhases = (place, date, axis) => {
    const segments = calculatePhaseSegments(
        place,
        toTimestamp(axis.startMin, date, place.timeZone),
        toTimestamp(axis.endMin, date, place.timeZone)
    );
    const epochDay = toEpochDay(date);
    const phases = [];
    let startMin = axis.startMin;

    for (const { phase, end } of segments) {
        const endMin = Math.min(
            getWallMinute(end, epochDay, place.timeZone),
            axis.endMin
        );

        // A phase that ends inside a repeated hour can have no length on the clock face.
        if (endMin <= startMin) continue;
        phases.push({ phase, startMin, endMin });
        startMin = endMin;
    }
    return phases;
};

/**
 * Returns the timestamp of night.wakeTime, to the minute, on night.date. A restored night can
 * record another date in wakeTime, and its bar is drawn on the light of night.date.
 */
export const getWakeTimestamp = ({ date, wakeTime }) =>
    Date.parse(date) +
    (getRecordedMinuteOfDay(wakeTime) - getRecordedOffsetMin(wakeTime)) * MINUTE_MS;

/**
 * Returns the whole minutes from the displayed sunrise to night.wakeTime, negative for
 * waking before it. Returns null without a place, a wake time or a sunrise.
 */
export const calculateWakeAfterSunriseMin = (night, place) => {
    if (!place || !night.wakeTime) return null;

    const { sunrise } = calculateSunDay(place, night.date);
    if (sunrise === null) return null;

    return (getWakeTimestamp(night) - roundToMinute(sunrise)) / MINUTE_MS;
};
