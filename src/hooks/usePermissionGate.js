import { useState } from "react";

import { useGuardedDispatch } from "./useGuardedDispatch";
import { useServices } from "./useServices";

/**
 * Returns { dispatchIfPermitted, isDenied, dismissDenial }. dispatchIfPermitted(thunk) asks
 * for notification permission, and sets isDenied in place of dispatching on a refusal.
 */
export const usePermissionGate = () => {
    const { notifier } = useServices();
    const guardedDispatch = useGuardedDispatch();
    const [isDenied, setIsDenied] = useState(false);

    const dispatchIfPermitted = (thunk) =>
        guardedDispatch(async (dispatch) => {
            if ((await notifier.requestPermission()) === "granted") dispatch(thunk);
            else setIsDenied(true);
        }, "The reminder could not be turned on.");

    return { dispatchIfPermitted, isDenied, dismissDenial: () => setIsDenied(false) };
};
