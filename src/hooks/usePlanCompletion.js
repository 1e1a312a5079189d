import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectIsPlus } from "@/state/reducers/entitlementReducer";
import { completeFinishedPlan, selectCurrentPlan } from "@/state/reducers/plansReducer";

import { useGuardedDispatch } from "./useGuardedDispatch";

/** Stores a plan's completion on its end date. Without Plus, the plan is left unchanged. */
export const usePlanCompletion = () => {
    const guardedDispatch = useGuardedDispatch();
    const isPlus = useSelector(selectIsPlus);
    const plan = useSelector(selectCurrentPlan);
    const today = useSelector(selectDeviceDate);

    useEffect(() => {
        if (isPlus)
            guardedDispatch(completeFinishedPlan(), "Your plan could not be saved.");
    }, [guardedDispatch, isPlus, plan, today]);
};
