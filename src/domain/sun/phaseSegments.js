import { LIGHT_PHASES } from "./lightPhases";
import { createCycleCalculator, findCycleIndex } from "./solarCycle";

/** Returns the { phase, end } of each phase of a cycle in chronological order. */
const listPhaseEnds = (periods) => {
    const reachedPeriods = periods.filter((period) => period !== null);
    const risingEnds = reachedPeriods.slice(1).map((period, index) => ({
        phase: LIGHT_PHASES[index].name,
        end: period.start
    }));
    const settingEnds = reachedPeriods.map((period, index) => ({
        phase: LIGHT_PHASES[index].name,
        end: period.end
    }));

    return [...risingEnds, ...settingEnds.reverse()].filter(
        // Phases darker than the one at solar midnight have no duration.
        ({ end }) => end > periods[0].start
    );
};

/** Returns consecutive { phase, start, end } segments that fill [start, end] exactly. */
export const calculatePhaseSegments = (place, start, end) => {
    const calculateCycle = createCycleCalculator(place);
    const segments = [];
    let cursor = start;

    // The true cycle can begin 16 min after the mean cycle, so start one cycle early.
    for (let index = findCycleIndex(place, start) - 1; cursor < end; index++) {
        for (const phaseEnd of listPhaseEnds(calculateCycle(index).periods)) {
            const segmentEnd = Math.min(phaseEnd.end, end);
            if (segmentEnd <= cursor) continue;

            const previousSegment = segments[segments.length - 1];
            if (previousSegment?.phase === phaseEnd.phase) {
                previousSegment.end = segmentEnd;
            } else {
                segments.push({ phase: phaseEnd.phase, start: cursor, end: segmentEnd });
            }
            cursor = segmentEnd;
        }
    }
    return segments;
};
