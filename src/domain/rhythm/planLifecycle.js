// Each transition returns a new plan; plansReducer stores it.
import { addDays, countDaysBetween } from "../time/calendarDate";
import { calculateRemainingShiftMin } from "./planProgress";
import { getPlanEndDate } from "./planSchedule";

export const isPlanOpen = (plan) => plan.state === "active" || plan.state === "paused";

/** Returns the state on date; an active plan is completed from its end date. */
export const getPlanState = (plan, date) =>
    plan.state === "active" && date >= getPlanEndDate(plan) ? "completed" : plan.state;

export const toPausedPlan = (plan, today) => ({
    ...plan,
    state: "paused",
    pausedDate: today
});

/** Moves startDate by the paused days. A plan from a backup can lack pausedDate. */
export const toResumedPlan = (plan, today) => {
    const pausedDayCount = Math.max(0, countDaysBetween(plan.pausedDate ?? today, today));

    return {
        ...plan,
        state: "active",
        startDate: addDays(plan.startDate, pausedDayCount),
        pausedDate: null
    };
};

export const toCompletedPlan = (plan) => ({
    ...plan,
    state: "completed",
    pausedDate: null
});

export const toAbandonedPlan = (plan) => ({
    ...plan,
    state: "abandoned",
    pausedDate: null
});

/**
 * Starts again today from latestWake, or from currentWake when latestWake is null. A
 * latestWake at or past targetWake completes the plan instead.
 */
export const toRestartedPlan = (plan, latestWake, today) => {
    if (latestWake && calculateRemainingShiftMin(plan, latestWake) <= 0) {
        return toCompletedPlan(plan);
    }
    return {
        ...plan,
        currentWake: latestWake?.wakeTime ?? plan.currentWake,
        startDate: today,
        state: "active",
        restarts: plan.restarts + 1,
        pausedDate: null
    };
};
