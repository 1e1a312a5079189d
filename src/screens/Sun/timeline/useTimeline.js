import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { toProgress } from "@/domain/sun/sunTimeline";
import { getLocalClockTime, resolveLocalTime } from "@/domain/time/localTime";
import { useProgressTransition } from "@/hooks/useProgressTransition";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { selectCurrentTime } from "@/state/reducers/clockReducer";

import { startSmoothPlayback, startSteppedPlayback } from "./playback";

// The driver is what moves the timeline: the clock, the user or a playback.
const CLOCK_DRIVER = { type: "clock" };
const USER_DRIVER = { type: "user" };

// Play restarts the day from beyond this progress, where it would end within 0.1 s.
const MAX_RESUME_PROGRESS = 0.99;

/** Returns the progress of now, or on another date that of the same clock time. */
const calculateClockProgress = (sunPath, date, timeZone, now) => {
    if (now >= sunPath.start && now < sunPath.end) return toProgress(sunPath, now);

    const clockTime = getLocalClockTime(now, timeZone);
    return toProgress(sunPath, resolveLocalTime(date, clockTime, timeZone));
};

/**
 * Owns `progress`, the shared value of the position within sunPath. Moving it renders
 * nothing here; SunSampleProvider passes it on to the components that show it as text.
 */
export const useTimeline = (sunPath, date, timeZone) => {
    const now = useSelector(selectCurrentTime);
    const isReducedMotion = useReducedMotion();
    const clockProgress = calculateClockProgress(sunPath, date, timeZone, now);
    const progress = useSharedValue(clockProgress);
    const [driver, setDriver] = useState(CLOCK_DRIVER);
    const isFollowingClock = driver === CLOCK_DRIVER;

    const beginScrub = useCallback(() => setDriver(USER_DRIVER), []);
    const followClock = () => setDriver(CLOCK_DRIVER);

    const pausePlayback = useCallback(
        () =>
            setDriver((current) => (current.type === "playback" ? USER_DRIVER : current)),
        []
    );

    const startPlayback = () => {
        const position = progress.get();
        const canResume = driver === USER_DRIVER && position <= MAX_RESUME_PROGRESS;

        setDriver({ type: "playback", startProgress: canResume ? position : 0 });
    };

    useProgressTransition(progress, isFollowingClock ? clockProgress : null, date);

    useEffect(() => {
        if (driver.type !== "playback") return undefined;

        const runPlayback = isReducedMotion ? startSteppedPlayback : startSmoothPlayback;
        return runPlayback(progress, driver.startProgress, pausePlayback);
    }, [driver, isReducedMotion, pausePlayback, progress]);

    // The effect's cleanup runs on blur.
    useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

    return {
        sunPath,
        progress,
        clockProgress,
        isFollowingClock,
        isPlaying: driver.type === "playback",
        beginScrub,
        followClock,
        startPlayback,
        pausePlayback
    };
};
