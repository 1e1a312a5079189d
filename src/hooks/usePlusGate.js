import { router, useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef } from "react";
import { Platform } from "react-native";
import { useSelector } from "react-redux";

import { selectIsPlus } from "@/state/reducers/entitlementReducer";

/**
 * Runs action once the modal above a newly focused screen has closed. On iOS, focus returns
 * while the modal is still being dismissed, and UIKit then refuses to present a share sheet
 * or a picker. Returns a function that cancels the wait, or undefined without a wait.
 */
const runAfterDismissal = (stackNavigation, action) => {
    if (Platform.OS !== "ios") {
        action();
        return undefined;
    }

    const unsubscribe = stackNavigation.addListener("transitionEnd", ({ data }) => {
        if (data.closing) return;

        unsubscribe();
        action();
    });
    return unsubscribe;
};

/**
 * Returns { isPlus, requirePlus }. requirePlus(feature, action?) runs action for a Plus
 * user. For a free user it opens Upgrade, and runs action on return if Plus was bought.
 * feature is "dates", "statistics", "rhythm", "library", "themes" or "csvExport".
 */
export const usePlusGate = () => {
    const isPlus = useSelector(selectIsPlus);
    // The root stack reports transitions to its own routes, of which a tab is not one.
    const stackNavigation = useNavigation("/");
    const pendingActionRef = useRef(null);

    useFocusEffect(
        useCallback(() => {
            const pendingAction = pendingActionRef.current;

            pendingActionRef.current = null;
            if (!isPlus || !pendingAction) return undefined;

            return runAfterDismissal(stackNavigation, pendingAction);
        }, [isPlus, stackNavigation])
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
