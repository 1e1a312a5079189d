import { useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { purchaseProduct, restorePurchases } from "@/state/reducers/entitlementReducer";

/**
 * Returns { status, isBusy, startPurchase, startRestore }. status is "idle", then
 * "purchasing" or "restoring", then the thunk's result, "purchaseFailed" or "restoreFailed".
 */
export const usePurchases = () => {
    const dispatch = useDispatch();
    const [status, setStatus] = useState("idle");
    // A second tap can arrive before the busy status has rendered.
    const isRequestOpenRef = useRef(false);

    const runRequest = async (thunk, busyStatus, failureStatus) => {
        if (isRequestOpenRef.current) return;

        isRequestOpenRef.current = true;
        setStatus(busyStatus);
        setStatus(await dispatch(thunk).catch(() => failureStatus));
        isRequestOpenRef.current = false;
    };

    return {
        status,
        isBusy: status === "purchasing" || status === "restoring",
        startPurchase: (productId) =>
            runRequest(purchaseProduct(productId), "purchasing", "purchaseFailed"),
        startRestore: () => runRequest(restorePurchases(), "restoring", "restoreFailed")
    };
};
