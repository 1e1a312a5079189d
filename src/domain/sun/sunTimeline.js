// sunPath is { start, end, segments } from local midnight to midnight. A progress is a
// fraction of that span, in [0, 1].
import { roundToMinute } from "../time/localTime";
import { MINUTE_MS } from "../time/units";
import { PHASE_INDEX } from "./lightPhases";
import { calculateSolarPosition } from "./solarPosition";

export const toProgress = ({ start, end }, timestamp) =>
    (timestamp - start) / (end - start);

export const countMinutes = ({ start, end }) => (end - start) / MINUTE_MS;

const isSunUp = (segment) => PHASE_INDEX[segment.phase] >= PHASE_INDEX.golden;

/** Returns the progress of each sunrise and sunset, a previous date's late sunset too. */
export const listHorizonCrossings = (sunPath) =>
    sunPath.segments
        .slice(1)
        .filter(
            (segment, previousIndex) =>
                isSunUp(segment) !== isSunUp(sunPath.segments[previousIndex])
        )
        .map((segment) => toProgress(sunPath, segment.start));

/**
 * Returns { minuteIndex, timestamp, phase, altitude, azimuth } for a minute of sunPath;
 * minuteIndex is limited to the last one. A phase begins at its displayed, rounded minute.
 */
export const calculateSunSample = (place, sunPath, requestedMinuteIndex) => {
    const minuteIndex = Math.min(requestedMinuteIndex, countMinutes(sunPath) - 1);
    const timestamp = sunPath.start + minuteIndex * MINUTE_MS;
    const { phase } = sunPath.segments.find(({ end }) => roundToMinute(end) > timestamp);

    return { minuteIndex, timestamp, phase, ...calculateSolarPosition(place, timestamp) };
};
