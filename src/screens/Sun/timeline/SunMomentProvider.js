import { useMemo, useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { calculateSunMoment, countMinutes } from "@/domain/sun/sunTimeline";

import { SunMomentContext } from "./useSunMoment";

/** Follows the timeline by the minute. A step renders only the callers of useSunMoment. */
const SunMomentProvider = ({ place, timeline, children }) => {
    const { sunPath, progress, clockProgress } = timeline;
    const minuteCount = countMinutes(sunPath);
    const [minuteIndex, setMinuteIndex] = useState(
        Math.round(clockProgress * minuteCount)
    );
    const moment = useMemo(
        () => calculateSunMoment(place, sunPath, minuteIndex),
        [place, sunPath, minuteIndex]
    );

    useAnimatedReaction(
        () => Math.round(progress.get() * minuteCount),
        (currentIndex, previousIndex) => {
            if (currentIndex !== previousIndex)
                scheduleOnRN(setMinuteIndex, currentIndex);
        }
    );

    return <SunMomentContext value={moment}>{children}</SunMomentContext>;
};

export default SunMomentProvider;
