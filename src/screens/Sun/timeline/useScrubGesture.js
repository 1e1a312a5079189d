import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { listHorizonCrossings } from "@/domain/sun/sunTimeline";
import { useServices } from "@/hooks/useServices";

// A drag that starts vertically belongs to the scroll view.
const ACTIVE_OFFSET_X = [-4, 4];
const FAIL_OFFSET_Y = [-12, 12];

/**
 * Returns a gesture that moves the timeline to a tap or a drag on the UI thread. The day
 * spans the view's `width`, less `inset` at each end.
 */
export const useScrubGesture = (timeline, { testId, width, inset = 0 }) => {
    const { sunPath, progress, beginScrub } = timeline;
    const { playTick } = useServices().haptics;

    return useMemo(() => {
        const crossings = listHorizonCrossings(sunPath);

        const getProgressAt = (x) => {
            "worklet";
            return clamp((x - inset) / (width - 2 * inset), 0, 1);
        };

        const handleStart = ({ x }) => {
            "worklet";
            progress.set(getProgressAt(x));
            scheduleOnRN(beginScrub);
        };

        const handleUpdate = ({ x }) => {
            "worklet";
            const previous = progress.get();
            const next = getProgressAt(x);
            const hasCrossedHorizon = crossings.some(
                (crossing) =>
                    Math.min(previous, next) < crossing &&
                    crossing <= Math.max(previous, next)
            );

            progress.set(next);
            if (hasCrossedHorizon) scheduleOnRN(playTick);
        };

        return Gesture.Race(
            Gesture.Pan()
                .withTestId(`${testId}-pan`)
                .enabled(width > 0)
                .activeOffsetX(ACTIVE_OFFSET_X)
                .failOffsetY(FAIL_OFFSET_Y)
                .onStart(handleStart)
                .onUpdate(handleUpdate),
            Gesture.Tap()
                .withTestId(`${testId}-tap`)
                .enabled(width > 0)
                .maxDistance(FAIL_OFFSET_Y[1])
                .onStart(handleStart)
        );
    }, [sunPath, progress, beginScrub, playTick, testId, width, inset]);
};
