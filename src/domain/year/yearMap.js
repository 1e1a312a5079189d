import { LIGHT_PHASES } from "../sun/lightPhases";
import { createCycleCalculator, findCycleIndex } from "../sun/solarCycle";
import { countDaysInYear, toEpochDay } from "../time/calendarDate";
import { DAY_MIN, DAY_MS } from "../time/units";
import { getWallMinute } from "../time/wallMinute";

// Covers the largest UTC offset plus the equation of time on either side of the year.
const MARGIN_DAYS = 1;

// The map's resolution. Consecutive cycles disagree on solar midnight by far less.
const MIN_GAP_MIN = 1;

/** Returns the solar cycles that cover dayCount dates from firstEpochDay in any zone. */
const listCycles = (place, firstEpochDay, dayCount) => {
    const calculateCycle = createCycleCalculator(place);
    const firstIndex = findCycleIndex(place, (firstEpochDay - MARGIN_DAYS) * DAY_MS);

    return Array.from({ length: dayCount + 2 * MARGIN_DAYS + 1 }, (_, index) =>
        calculateCycle(firstIndex + index)
    );
};

/** Converts periods to wall minutes from firstEpochDay, and joins those that touch. */
const toWallIntervals = (periods, firstEpochDay, timeZone) => {
    const intervals = [];

    for (const period of periods) {
        if (period === null) continue;

        const start = getWallMinute(period.start, firstEpochDay, timeZone);
        const end = getWallMinute(period.end, firstEpochDay, timeZone);
        const previous = intervals[intervals.length - 1];

        if (previous && start - previous.end < MIN_GAP_MIN) {
            previous.end = Math.max(previous.end, end);
        } else {
            intervals.push({ start, end });
        }
    }
    return intervals;
};

/** Cuts intervals at each midnight, and returns the pieces of each date. */
const splitIntoColumns = (intervals, dayCount) => {
    const columns = Array.from({ length: dayCount }, () => []);

    for (const interval of intervals) {
        const firstIndex = Math.max(0, Math.floor(interval.start / DAY_MIN));
        const endIndex = Math.min(dayCount, Math.ceil(interval.end / DAY_MIN));

        for (let index = firstIndex; index < endIndex; index++) {
            const start = Math.max(0, Math.round(interval.start - index * DAY_MIN));
            const end = Math.min(DAY_MIN, Math.round(interval.end - index * DAY_MIN));

            if (start < end) columns[index].push({ start, end });
        }
    }
    return columns;
};

/**
 * Returns a { phase, columns } layer for each phase but night, from dark to light, so that
 * each is painted over the one before. columns[dayIndex] lists the { start, end } minutes
 * of that date's clock with at least the light of the phase.
 */
export const calculateYearMap = (place, year) => {
    const firstEpochDay = toEpochDay(`${year}-01-01`);
    const dayCount = countDaysInYear(year);
    const cycles = listCycles(place, firstEpochDay, dayCount);

    return LIGHT_PHASES.slice(1).map(({ name }, layerIndex) => {
        const periods = cycles.map((cycle) => cycle.periods[layerIndex + 1]);
        const intervals = toWallIntervals(periods, firstEpochDay, place.timeZone);

        return { phase: name, columns: splitIntoColumns(intervals, dayCount) };
    });
};
