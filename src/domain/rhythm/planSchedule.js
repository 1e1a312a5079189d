// A plan's startDate is day 0, and step 0 is its currentWake.
import { addDays, countDaysBetween } from "../time/calendarDate";
import { calculateClockShiftMin, toClockTime, toMinuteOfDay } from "../time/clockTime";

/** Returns the shorter way around the clock; a negative value moves the wake time earlier. */
export const calculatePlanShiftMin = (plan) =>
    calculateClockShiftMin(
        toMinuteOfDay(plan.currentWake),
        toMinuteOfDay(plan.targetWake)
    );

/** Returns -1 for a plan that moves earlier and 1 for one that moves later. */
export const getPlanDirection = (plan) => Math.sign(calculatePlanShiftMin(plan));

/** Returns the index of the step whose target is targetWake. */
export const getLastStepIndex = (plan) =>
    Math.ceil(Math.abs(calculatePlanShiftMin(plan)) / plan.stepMin);

const getStepStartDate = (plan, stepIndex) =>
    addDays(plan.startDate, stepIndex * plan.daysPerStep);

/** Returns the first date whose target is targetWake. */
export const getPlanEndDate = (plan) => getStepStartDate(plan, getLastStepIndex(plan));

/** Returns 0 before startDate. A paused plan stays on the step of its pausedDate. */
export const getStepIndex = (plan, date) => {
    const isAfterPause =
        plan.state === "paused" && plan.pausedDate && plan.pausedDate < date;
    const effectiveDate = isAfterPause ? plan.pausedDate : date;
    const dayIndex = Math.max(0, countDaysBetween(plan.startDate, effectiveDate));

    return Math.min(Math.floor(dayIndex / plan.daysPerStep), getLastStepIndex(plan));
};

/** Returns the signed minutes from currentWake to the target of a step. */
export const calculateStepShiftMin = (plan, stepIndex) =>
    getPlanDirection(plan) *
    Math.min(stepIndex * plan.stepMin, Math.abs(calculatePlanShiftMin(plan)));

const calculateStepTarget = (plan, stepIndex) =>
    toClockTime(toMinuteOfDay(plan.currentWake) + calculateStepShiftMin(plan, stepIndex));

/** Returns the clock time at which to wake on date. */
export const calculateTargetWake = (plan, date) =>
    calculateStepTarget(plan, getStepIndex(plan, date));

/** Returns { index, firstDate, lastDate, targetWake }; the last step has no lastDate. */
export const getPlanStep = (plan, index) => ({
    index,
    firstDate: getStepStartDate(plan, index),
    lastDate:
        index < getLastStepIndex(plan)
            ? addDays(getStepStartDate(plan, index + 1), -1)
            : null,
    targetWake: calculateStepTarget(plan, index)
});
