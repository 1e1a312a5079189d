import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { useSelector } from "react-redux";

import { selectIsPlus } from "@/state/reducers/entitlementReducer";

/**
 * Returns { isPlus, requirePlus }. requirePlus(feature, action?) runs action for a Plus
 * user. For a free user it opens Upgrade, and runs action on return if Plus was bought.
 * feature is "dates", "statistics", "rhythm", "library", "themes" or "csvExport".
 */
export const usePlusGate = () => {
    const isPlus = useSelector(selectIsPlus);
    const pendingActionRef = useRef(null);

    useFocusEffect(
        useCallback(() => {
            const pendingAction = pendingActionRef.current;

            pendingActionRef.current = null;
            if (isPlus) pendingAction?.();
        }, [isPlus])
    );

    const requirePlus = (feature, action) => {
        if (isPlus) {
            action?.();
            return;
        }
        pendingActionRef.current = action;
        router.navigate({ pathname: "/upgrade", params: { feature } });
    };

    return { isPlus, requirePlus };
};
