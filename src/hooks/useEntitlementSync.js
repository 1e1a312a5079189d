import { useCallback } from "react";

import { refreshEntitlement } from "@/state/reducers/entitlementReducer";

import { useForegroundEffect } from "./useForegroundEffect";
import { useGuardedDispatch } from "./useGuardedDispatch";

/** Asks the store for the entitlement at launch and on foreground, without blocking. */
export const useEntitlementSync = () => {
    const guardedDispatch = useGuardedDispatch();

    useForegroundEffect(
        useCallback(
            () =>
                guardedDispatch(
                    refreshEntitlement(),
                    "Your Plus status could not be saved."
                ),
            [guardedDispatch]
        )
    );
};
