import { createSlice } from "@reduxjs/toolkit";

import { writePlan } from "@/database/queries";
import { planSchema } from "@/domain/schemas/planSchema";

import { userDataLoaded } from "../userDataLoaded";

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
export const selectPlans = (state) => state.plans;

export const selectActivePlan = (state) =>
    state.plans.find((plan) => plan.state === "active") ?? null;

export const savePlan =
    (fields) =>
    (dispatch, _, { database }) => {
        const plan = planSchema.parse(fields);

        writePlan(database, plan);
        dispatch(planSaved(plan));
    };

export default plansSlice.reducer;
