// An axis minute counts on the clock face from 00:00 of a night's wake date, so 23:30 on
// the evening before is -30. An axis is { startMin, endMin }, and a span is the same for
// one sleep.
import { toMinuteOfDay, wrapMinuteOfDay } from "../time/clockTime";
import { DAY_MIN, HOUR_MIN } from "../time/units";
import { getNightClockTimes, isBedtimeOnPreviousDate } from "./nightTimes";

const TICK_INTERVAL_MIN = 6 * HOUR_MIN;
const MAX_TICK_INTERVAL_COUNT = 4;
const DEFAULT_AXIS = { startMin: -6 * HOUR_MIN, endMin: 12 * HOUR_MIN };
const MIN_AXIS_LENGTH_MIN = DEFAULT_AXIS.endMin - DEFAULT_AXIS.startMin;

// Keeps the end of a sleep clear of the rounded end of its track.
const AXIS_PADDING_MIN = 30;

/** Returns the span of two clock times. One alone gives an empty span, and none null. */
export const calculateClockSpan = ({ bedtime, wakeTime }) => {
    const endMin = wakeTime ? toMinuteOfDay(wakeTime) : null;
    if (!bedtime) return wakeTime ? { startMin: endMin, endMin } : null;

    const dateOffsetMin = isBedtimeOnPreviousDate(bedtime, wakeTime) ? -DAY_MIN : 0;
    const startMin = toMinuteOfDay(bedtime) + dateOffsetMin;
    return { startMin, endMin: endMin ?? startMin };
};

/** Returns the span of each stored night that has a time, by its recorded clock times. */
export const listSleepSpans = (nights) =>
    nights.map((night) => calculateClockSpan(getNightClockTimes(night))).filter(Boolean);

/**
 * Returns an axis of at least 18 h that holds every span and ends on ticks. It is 18:00 to
 * 12:00 whenever that fits.
 */
export const calculateNightAxis = (spans) => {
    if (spans.length === 0) return DEFAULT_AXIS;

    const firstMin = Math.min(...spans.map((span) => span.startMin)) - AXIS_PADDING_MIN;
    const lastMin = Math.max(...spans.map((span) => span.endMin)) + AXIS_PADDING_MIN;
    const latestStartMin = Math.floor(firstMin / TICK_INTERVAL_MIN) * TICK_INTERVAL_MIN;
    const earliestEndMin = Math.ceil(lastMin / TICK_INTERVAL_MIN) * TICK_INTERVAL_MIN;
    const startMin = Math.min(
        latestStartMin,
        Math.max(DEFAULT_AXIS.startMin, earliestEndMin - MIN_AXIS_LENGTH_MIN)
    );

    return { startMin, endMin: Math.max(earliestEndMin, startMin + MIN_AXIS_LENGTH_MIN) };
};

/** Returns 0 at the start of axis and 1 at its end. */
export const getAxisFraction = (axis, axisMinute) =>
    (axisMinute - axis.startMin) / (axis.endMin - axis.startMin);

/** Returns { hour, fraction } every 6 h, or every 12 h on an axis of more than 24 h. */
export const listAxisTicks = (axis) => {
    const isLong =
        axis.endMin - axis.startMin > MAX_TICK_INTERVAL_COUNT * TICK_INTERVAL_MIN;
    const intervalMin = isLong ? 2 * TICK_INTERVAL_MIN : TICK_INTERVAL_MIN;
    const ticks = [];

    for (let minute = axis.startMin; minute <= axis.endMin; minute += intervalMin) {
        ticks.push({
            hour: wrapMinuteOfDay(minute) / HOUR_MIN,
            fraction: getAxisFraction(axis, minute)
        });
    }
    return ticks;
};
