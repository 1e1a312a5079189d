import { useState } from "react";
import { useDispatch } from "react-redux";

import { purchaseProduct, restorePurchases } from "@/state/reducers/entitlementReducer";

import { useExclusiveTask } from "./useExclusiveTask";

/**
 * Returns { status, isBusy, startPurchase, startRestore }. status is "idle", then
 * "purchasing" or "restoring", then the thunk's result, "purchaseFailed" or "restoreFailed".
 */
export const usePurchases = () => {
    const dispatch = useDispatch();
    const [status, setStatus] = useState("idle");
    const { isRunning, runTask } = useExclusiveTask();

    const runRequest = (thunk, busyStatus, failureStatus) =>
        runTask(async () => {
            setStatus(busyStatus);
            setStatus(await dispatch(thunk).catch(() => failureStatus));
        });

    return {
        status,
        isBusy: isRunning,
        startPurchase: (productId) =>
            runRequest(purchaseProduct(productId), "purchasing", "purchaseFailed"),
        startRestore: () => runRequest(restorePurchases(), "restoring", "restoreFailed")
    };
};
