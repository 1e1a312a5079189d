import { roundToMinute } from "../time/localTime";
import { DAY_MS } from "../time/units";
import { calculatePhaseSegments } from "./phaseSegments";

const PHASE_GROUPS = {
    night: "dark",
    astronomical: "dark",
    nautical: "dark",
    blue: "blue",
    goldenSunDown: "golden",
    golden: "golden",
    day: "day"
};

/**
 * Returns { group, end }: the value of PHASE_GROUPS at timestamp, and the displayed minute at
 * which it changes. Returns null when it does not change within 24 h.
 */
export const findNextLightChange = (place, timestamp) => {
    const segments = calculatePhaseSegments(place, timestamp, timestamp + DAY_MS).filter(
        ({ end }) => roundToMinute(end) > timestamp
    );
    const group = PHASE_GROUPS[segments[0].phase];
    const nextSegment = segments.find(({ phase }) => PHASE_GROUPS[phase] !== group);

    return nextSegment ? { group, end: roundToMinute(nextSegment.start) } : null;
};
