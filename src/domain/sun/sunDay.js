import { countDaysInYear, toEpochDay } from "../time/calendarDate";
import { getOffsetMin } from "../time/timeZone";
import { DAY_MIN, DAY_MS, MINUTE_MS } from "../time/units";
import { PHASE_INDEX } from "./lightPhases";
import { createCycleCalculator, findCycleIndex } from "./solarCycle";

/** Returns the index of the cycle whose noon falls on epochDay in the place's zone. */
const findCycleIndexForDay = (place, epochDay) => {
    const utcNoon = (epochDay + 0.5) * DAY_MS;
    const clockNoon = utcNoon - getOffsetMin(place.timeZone, utcNoon) * MINUTE_MS;

    return findCycleIndex(place, clockNoon);
};

// A period that touches the edge of its cycle has no crossing on that side.
const getRise = (period, cycle) =>
    period && period.start !== cycle.start ? period.start : null;

const getSet = (period, cycle) =>
    period && period.end !== cycle.end ? period.end : null;

/** Returns the zero, one or two intervals of outerPeriod that innerPeriod leaves. */
const subtractPeriod = (outerPeriod, innerPeriod) => {
    if (!outerPeriod) return [];
    if (!innerPeriod) return [outerPeriod];

    const intervals = [];
    if (outerPeriod.start < innerPeriod.start) {
        intervals.push({ start: outerPeriod.start, end: innerPeriod.start });
    }
    if (innerPeriod.end < outerPeriod.end) {
        intervals.push({ start: innerPeriod.end, end: outerPeriod.end });
    }
    return intervals;
};

const classifyPolarState = (sunUp, cycle) => {
    if (!sunUp) return "polarNight";
    return sunUp.start === cycle.start && sunUp.end === cycle.end ? "polarDay" : "none";
};

const calculateDayLengthMin = (sunUp, polar) => {
    if (polar === "polarNight") return 0;
    if (polar === "polarDay") return DAY_MIN;
    return Math.min(DAY_MIN, (sunUp.end - sunUp.start) / MINUTE_MS);
};

export const createSunDay = ({ noon, periods }) => {
    const cycle = periods[PHASE_INDEX.night];
    const astronomical = periods[PHASE_INDEX.astronomical];
    const nautical = periods[PHASE_INDEX.nautical];
    const civil = periods[PHASE_INDEX.blue];
    const golden = periods[PHASE_INDEX.goldenSunDown];
    const sunUp = periods[PHASE_INDEX.golden];
    const polar = classifyPolarState(sunUp, cycle);

    return {
        sunrise: getRise(sunUp, cycle),
        sunset: getSet(sunUp, cycle),
        solarNoon: noon,
        civilDawn: getRise(civil, cycle),
        civilDusk: getSet(civil, cycle),
        nauticalDawn: getRise(nautical, cycle),
        nauticalDusk: getSet(nautical, cycle),
        astronomicalDawn: getRise(astronomical, cycle),
        astronomicalDusk: getSet(astronomical, cycle),
        goldenHours: subtractPeriod(golden, periods[PHASE_INDEX.day]),
        blueHours: subtractPeriod(civil, golden),
        dayLengthMin: calculateDayLengthMin(sunUp, polar),
        polar,
        periods
    };
};

/** Returns one sun day for each of dayCount consecutive dates. */
export const calculateSunDays = (place, firstDate, dayCount) => {
    const calculateCycle = createCycleCalculator(place);
    const firstEpochDay = toEpochDay(firstDate);
    const sunDays = [];

    for (let index = 0; index < dayCount; index++) {
        const cycleIndex = findCycleIndexForDay(place, firstEpochDay + index);
        sunDays.push(createSunDay(calculateCycle(cycleIndex)));
    }
    return sunDays;
};

/**
 * Returns the events of the solar day whose noon falls on date in place.timeZone. An
 * event is a timestamp, or null when its altitude is not crossed. Golden and blue hours
 * that last through solar midnight are cut there. solarCycle.js describes `periods`.
 */
export const calculateSunDay = (place, date) => calculateSunDays(place, date, 1)[0];

export const calculateSunYear = (place, year) =>
    calculateSunDays(place, `${year}-01-01`, countDaysInYear(year));
