import { PHASE_INDEX } from "./lightPhases";

// A band lasts from the start of firstPhase to the start of nextPhase as the sun rises.
const BAND_PHASES = {
    golden: { firstPhase: "goldenSunDown", nextPhase: "day" },
    blue: { firstPhase: "blue", nextPhase: "goldenSunDown" },
    civil: { firstPhase: "blue", nextPhase: "golden" },
    nautical: { firstPhase: "nautical", nextPhase: "blue" },
    astronomical: { firstPhase: "astronomical", nextPhase: "nautical" }
};

/**
 * Returns when the sun is within the band bandName on sunDay, by `type`:
 * - "staysBelow" or "staysAbove": never.
 * - "throughNoon": during one `interval`, because the sun culminates within the band.
 * - "twice": during `morning` and `evening`, one of which can be null.
 * An interval is { start, end }. An end is null if the band lasts through solar midnight.
 */
export const calculateLightBand = (sunDay, bandName) => {
    const { firstPhase, nextPhase } = BAND_PHASES[bandName];
    const cycle = sunDay.periods[PHASE_INDEX.night];
    const outer = sunDay.periods[PHASE_INDEX[firstPhase]];
    const inner = sunDay.periods[PHASE_INDEX[nextPhase]];

    const createInterval = (start, end) => {
        if (start === end) return null;
        return {
            start: start === cycle.start ? null : start,
            end: end === cycle.end ? null : end
        };
    };

    if (!outer) return { type: "staysBelow" };
    if (!inner) {
        return { type: "throughNoon", interval: createInterval(outer.start, outer.end) };
    }

    const morning = createInterval(outer.start, inner.start);
    const evening = createInterval(inner.end, outer.end);

    return morning || evening
        ? { type: "twice", morning, evening }
        : { type: "staysAbove" };
};
