import { addDays, countDaysBetween } from "../time/calendarDate";
import { getPlanState, toResumedPlan } from "./planLifecycle";
import {
    findLatestObservedWake,
    isPlanBehind,
    isTargetReached,
    listObservedWakes
} from "./planProgress";
import { getPlanEndDate } from "./planSchedule";

/** Returns the number of dates in a plan when its last step is as long as the others. */
export const countPlanDays = (plan) =>
    countDaysBetween(plan.startDate, getPlanEndDate(plan)) + plan.daysPerStep;

const getStatus = (plan, latestWake, today) => {
    const state = getPlanState(plan, today);

    if (state === "completed")
        return isTargetReached(plan, latestWake) ? "reached" : "finished";
    if (state === "paused") return "paused";
    return today < plan.startDate ? "upcoming" : "running";
};

/**
 * Returns what the planner shows on today. status is "upcoming", "running", "paused",
 * "reached" or "finished". scheduledPlan is plan, with the dates of a resume today if it is
 * paused. observedWakes cover its countPlanDays dates; latestWake can be later, or null.
 */
export const calculatePlanOverview = (plan, nights, today) => {
    const latestWake = findLatestObservedWake(plan, nights, today);
    const status = getStatus(plan, latestWake, today);
    const scheduledPlan = status === "paused" ? toResumedPlan(plan, today) : plan;
    const lastDate = addDays(scheduledPlan.startDate, countPlanDays(scheduledPlan) - 1);
    const observedWakes = listObservedWakes(
        scheduledPlan,
        nights,
        lastDate < today ? lastDate : today
    );

    return {
        plan,
        scheduledPlan,
        status,
        observedWakes,
        latestWake,
        isCompleted: status === "reached" || status === "finished",
        isBehind: status === "running" && isPlanBehind(plan, observedWakes)
    };
};
