import {
    Easing,
    ReduceMotion,
    cancelAnimation,
    withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DAY_PLAYBACK_DURATION_MS = 10_000;
const STEP_COUNT = 24;

// Both functions move the shared value `progress` from startProgress to 1, then call
// onFinish. They return a function that stops the playback.

export const startSmoothPlayback = (progress, startProgress, onFinish) => {
    const timing = {
        duration: (1 - startProgress) * DAY_PLAYBACK_DURATION_MS,
        easing: Easing.linear,
        // Reanimated reads the system setting only at launch; the caller has its current value.
        reduceMotion: ReduceMotion.Never
    };

    progress.set(startProgress);
    progress.set(
        withTiming(1, timing, (isFinished) => {
            if (isFinished) scheduleOnRN(onFinish);
        })
    );
    return () => cancelAnimation(progress);
};

export const startSteppedPlayback = (progress, startProgress, onFinish) => {
    let stepIndex = Math.floor(startProgress * STEP_COUNT);

    progress.set(startProgress);
    const intervalId = setInterval(() => {
        stepIndex = Math.min(stepIndex + 1, STEP_COUNT);
        progress.set(stepIndex / STEP_COUNT);
        if (stepIndex === STEP_COUNT) onFinish();
    }, DAY_PLAYBACK_DURATION_MS / STEP_COUNT);

    return () => clearInterval(intervalId);
};
