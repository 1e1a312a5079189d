import { createSelector, createSlice, nanoid } from "@reduxjs/toolkit";

import { writePlan } from "@/database/queries";
import {
    getPlanState,
    isPlanOpen,
    toAbandonedPlan,
    toCompletedPlan,
    toPausedPlan,
    toRestartedPlan,
    toResumedPlan
} from "@/domain/rhythm/planLifecycle";
import { findLatestObservedWake } from "@/domain/rhythm/planProgress";
import { calculateRecentDurationMin } from "@/domain/rhythm/suggestedBedtime";
import { planSchema } from "@/domain/schemas/planSchema";

import { userDataLoaded } from "../userDataLoaded";
import { selectDeviceDate } from "./clockReducer";
import { selectNights } from "./nightsReducer";

const plansSlice = createSlice({
    name: "plans",
    initialState: [],
    reducers: {
        planSaved: (plans, { payload: savedPlan }) => {
            const index = plans.findIndex((plan) => plan.id === savedPlan.id);

            plans[index === -1 ? plans.length : index] = savedPlan;
        }
    },
    extraReducers: (builder) =>
        builder.addCase(userDataLoaded, (_, { payload }) => payload.plans)
});

const { planSaved } = plansSlice.actions;

/** Returns every plan, oldest first. */
const selectPlans = (state) => state.plans;

/** Returns the active or paused plan, else the latest plan if it is completed, else null. */
export const selectCurrentPlan = (state) => {
    const plans = selectPlans(state);
    const latestPlan = plans[plans.length - 1];

    return (
        plans.find(isPlanOpen) ?? (latestPlan?.state === "completed" ? latestPlan : null)
    );
};

/** Returns null from the plan's end date, even before its completion is stored. */
export const selectActivePlan = createSelector(
    [selectCurrentPlan, selectDeviceDate],
    (plan, today) => (plan && getPlanState(plan, today) === "active" ? plan : null)
);

export const savePlan =
    (fields) =>
    (dispatch, _, { database }) => {
        const plan = planSchema.parse(fields);

        writePlan(database, plan);
        dispatch(planSaved(plan));
    };

/** Stores the completion of an active plan that has reached its end date. */
export const completeFinishedPlan = () => (dispatch, getState) => {
    const plan = selectCurrentPlan(getState());

    if (plan?.state === "active" && !selectActivePlan(getState())) {
        dispatch(savePlan(toCompletedPlan(plan)));
    }
};

/** Starts a plan from the fields of planFieldsSchema. Throws while another one is open. */
export const startPlan = (fields) => (dispatch, getState) => {
    dispatch(completeFinishedPlan());

    const state = getState();
    const openPlan = selectPlans(state).find(isPlanOpen);
    if (openPlan) throw new Error(`Plan ${openPlan.id} is still ${openPlan.state}.`);

    dispatch(
        savePlan({
            ...fields,
            id: nanoid(),
            state: "active",
            restarts: 0,
            baselineDurationMin: calculateRecentDurationMin(
                selectNights(state),
                selectDeviceDate(state)
            )
        })
    );
};

export const pausePlan = (plan) => (dispatch, getState) =>
    dispatch(savePlan(toPausedPlan(plan, selectDeviceDate(getState()))));

export const resumePlan = (plan) => (dispatch, getState) =>
    dispatch(savePlan(toResumedPlan(plan, selectDeviceDate(getState()))));

export const restartPlan = (plan) => (dispatch, getState) => {
    const today = selectDeviceDate(getState());
    const latestWake = findLatestObservedWake(plan, selectNights(getState()), today);

    dispatch(savePlan(toRestartedPlan(plan, latestWake, today)));
};

export const endPlan = (plan) => savePlan(toAbandonedPlan(plan));

export default plansSlice.reducer;
