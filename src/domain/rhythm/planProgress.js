import { sliceNightsByDate } from "../sleep/nightOrder";
import { groupSleepDays } from "../sleep/sleepDays";
import { calculateClockShiftMin, toMinuteOfDay } from "../time/clockTime";
import { getRecordedClockTime } from "../time/isoDateTime";
import {
    calculatePlanShiftMin,
    calculateStepShiftMin,
    getPlanDirection,
    getStepIndex
} from "./planSchedule";

const BEHIND_DAY_COUNT = 3;
const BEHIND_STEP_COUNT = 2;

/**
 * Returns the signed minutes from currentWake to wakeTime. The clock is cut opposite the
 * plan's midpoint, so that a 12-hour plan has room on both sides.
 */
const calculateObservedShiftMin = (plan, wakeTime) => {
    const halfShiftMin = calculatePlanShiftMin(plan) / 2;
    const midpointMinute = toMinuteOfDay(plan.currentWake) + halfShiftMin;

    return halfShiftMin + calculateClockShiftMin(midpointMinute, toMinuteOfDay(wakeTime));
};

const toObservedWake = (plan, sleepDay) => {
    const wakeTime = getRecordedClockTime(sleepDay.wakeTime);

    return {
        date: sleepDay.date,
        wakeTime,
        shiftMin: calculateObservedShiftMin(plan, wakeTime)
    };
};

/** Returns { date, wakeTime, shiftMin } from startDate to lastDate, newest first. */
export const listObservedWakes = (plan, nights, lastDate) =>
    groupSleepDays(sliceNightsByDate(nights, plan.startDate, lastDate))
        .filter((sleepDay) => sleepDay.wakeTime)
        .map((sleepDay) => toObservedWake(plan, sleepDay));

/** Returns the newest observed wake up to today, or null. */
export const findLatestObservedWake = (plan, nights, today) => {
    const night = nights.find(({ date, wakeTime }) => date <= today && wakeTime);
    if (!night) return null;

    const nightsOnDate = sliceNightsByDate(nights, night.date, night.date);
    return listObservedWakes(plan, nightsOnDate, today)[0] ?? null;
};

/** Returns the minutes by which observedWake trails its date's target; negative is ahead. */
const calculateLagMin = (plan, observedWake) => {
    const targetShiftMin = calculateStepShiftMin(
        plan,
        getStepIndex(plan, observedWake.date)
    );

    return getPlanDirection(plan) * (targetShiftMin - observedWake.shiftMin);
};

/** Returns the minutes from observedWake to targetWake; 0 or less is at or past it. */
export const calculateRemainingShiftMin = (plan, observedWake) =>
    getPlanDirection(plan) * (calculatePlanShiftMin(plan) - observedWake.shiftMin);

/** Tests whether each of the 3 latest observedWakes trails by more than 2 steps. */
export const isPlanBehind = (plan, observedWakes) =>
    observedWakes.length >= BEHIND_DAY_COUNT &&
    observedWakes
        .slice(0, BEHIND_DAY_COUNT)
        .every((wake) => calculateLagMin(plan, wake) > BEHIND_STEP_COUNT * plan.stepMin);

/**
 * Tests whether latestWake is less than one step short of targetWake. In a plan of one step
 * the tolerance is half the shift, so that an unchanged wake time never counts.
 */
export const isTargetReached = (plan, latestWake) => {
    const toleranceMin = Math.min(
        plan.stepMin,
        Math.abs(calculatePlanShiftMin(plan)) / 2
    );

    return (
        latestWake !== null && calculateRemainingShiftMin(plan, latestWake) < toleranceMin
    );
};
