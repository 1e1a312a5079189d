import { View } from "react-native";
import { clamp } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { countMinutes } from "@/domain/sun/sunTimeline";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { PHASE_LABELS, formatAltitude } from "@/utils/formatSun";
import { formatTime } from "@/utils/formatTime";

import { useSunSample } from "./useSunSample";

const STEP_MIN = 15;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Presents its children to a screen reader as a slider that moves the timeline. */
const AdjustableTime = ({ timeline, timeZone, style, children }) => {
    const hour24 = useSelector(selectHour24);
    const { minuteIndex, timestamp, phase, altitude } = useSunSample();
    const minuteCount = countMinutes(timeline.sunPath);
    const time = formatTime(timestamp, timeZone, hour24);

    const handleAction = ({ nativeEvent }) => {
        const stepIndex =
            nativeEvent.actionName === "increment"
                ? Math.floor(minuteIndex / STEP_MIN) + 1
                : Math.ceil(minuteIndex / STEP_MIN) - 1;

        timeline.beginScrub();
        timeline.progress.set(clamp((stepIndex * STEP_MIN) / minuteCount, 0, 1));
    };

    return (
        <View
            accessible
            // React Native does not map role="slider" to the adjustable trait on iOS.
            accessibilityRole="adjustable"
            accessibilityActions={ACTIONS}
            onAccessibilityAction={handleAction}
            aria-label="Time of day"
            aria-valuemin={0}
            aria-valuemax={minuteCount - 1}
            aria-valuenow={minuteIndex}
            aria-valuetext={`${time}, ${PHASE_LABELS[phase]}, ${formatAltitude(altitude)}`}
            style={style}
        >
            {children}
        </View>
    );
};

export default AdjustableTime;
