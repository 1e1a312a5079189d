import { useEffect, useRef } from "react";
import { withTiming } from "react-native-reanimated";

import { CROSS_FADE_DURATION_MS } from "@/theme/metrics";

import { useReducedMotion } from "./useReducedMotion";

/**
 * Animates the shared value `progress` to targetProgress, a fraction of date, unless that is
 * null. A new date sets it at once: at midnight, an animation from 1 to 0 would show noon.
 */
export const useProgressTransition = (progress, targetProgress, date) => {
    const isReducedMotion = useReducedMotion();
    const previousDateRef = useRef(date);

    useEffect(() => {
        const isAnimated = !isReducedMotion && date === previousDateRef.current;

        previousDateRef.current = date;
        if (targetProgress === null) return;

        progress.set(
            isAnimated
                ? withTiming(targetProgress, { duration: CROSS_FADE_DURATION_MS })
                : targetProgress
        );
    }, [progress, targetProgress, date, isReducedMotion]);
};
