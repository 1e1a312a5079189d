import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls a memoized callback on mount, when it changes, and on every foreground. */
export const useForegroundEffect = (callback) => {
    useEffect(() => {
        callback();
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState === "active") callback();
        });

        return () => subscription.remove();
    }, [callback]);
};
