import { MAX_DURATION_MIN, MIN_DURATION_MIN } from "../schemas/nightSchema";
import { DAY_MIN } from "../time/units";
import { calculateClockSpan } from "./nightAxis";

export const HANDLE_STEP_MIN = 5;

/** Narrows the intersection of ranges, each [min, max], to multiples of the step. */
const createHandle = (field, minute, ranges) => ({
    field,
    minute,
    minMinute:
        Math.ceil(Math.max(...ranges.map(([min]) => min)) / HANDLE_STEP_MIN) *
        HANDLE_STEP_MIN,
    maxMinute:
        Math.floor(Math.min(...ranges.map(([, max]) => max)) / HANDLE_STEP_MIN) *
        HANDLE_STEP_MIN
});

/**
 * Returns a { field, minute, minMinute, maxMinute }, in axis minutes, for each clock time
 * that is set. Within its limits a handle stays on the axis, keeps the wake date and gives
 * a valid duration.
 */
export const listNightHandles = ({ bedtime, wakeTime }, axis) => {
    const span = calculateClockSpan({ bedtime, wakeTime });
    const axisRange = [axis.startMin, axis.endMin];
    const handles = [];

    if (bedtime) {
        const range = wakeTime
            ? [span.endMin - MAX_DURATION_MIN, span.endMin - MIN_DURATION_MIN]
            : [-DAY_MIN / 2, DAY_MIN / 2 - 1];

        handles.push(createHandle("bedtime", span.startMin, [axisRange, range]));
    }
    if (wakeTime) {
        const ranges = [axisRange, [0, DAY_MIN - 1]];

        if (bedtime) {
            ranges.push([
                span.startMin + MIN_DURATION_MIN,
                span.startMin + MAX_DURATION_MIN
            ]);
        }
        handles.push(createHandle("wakeTime", span.endMin, ranges));
    }
    return handles;
};
