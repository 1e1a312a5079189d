import { useMemo, useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { calculateSunSample, countMinutes } from "@/domain/sun/sunTimeline";

import { SunSampleContext } from "./useSunSample";

/** Follows the timeline by the minute. A step renders only the callers of useSunSample. */
const SunSampleProvider = ({ place, timeline, children }) => {
    const { sunPath, progress, clockProgress } = timeline;
    const minuteCount = countMinutes(sunPath);
    const [minuteIndex, setMinuteIndex] = useState(
        Math.round(clockProgress * minuteCount)
    );
    const sample = useMemo(
        () => calculateSunSample(place, sunPath, minuteIndex),
        [place, sunPath, minuteIndex]
    );

    useAnimatedReaction(
        () => Math.round(progress.get() * minuteCount),
        (currentIndex, previousIndex) => {
            if (currentIndex !== previousIndex)
                scheduleOnRN(setMinuteIndex, currentIndex);
        }
    );

    return <SunSampleContext value={sample}>{children}</SunSampleContext>;
};

export default SunSampleProvider;
