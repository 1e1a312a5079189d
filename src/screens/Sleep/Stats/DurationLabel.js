import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import { listSleepSpans } from "@/domain/sleep/nightAxis";
import { calculateNightDurationMin } from "@/domain/sleep/nightTimes";
import { PHASE_COLORS } from "@/theme/colors";
import { formatDuration } from "@/utils/formatDuration";

import { getSpanInsets } from "./spanInsets";

// The label needs this part of the axis on a 320-point screen.
const MIN_AXIS_FRACTION = 0.27;

/** Writes the duration of night on its bar, when it has one and the bar is long enough. */
const DurationLabel = ({ night, axis, place }) => {
    const durationMin = calculateNightDurationMin(night);
    if (durationMin === null) return null;
    if (durationMin / (axis.endMin - axis.startMin) < MIN_AXIS_FRACTION) return null;

    const [span] = listSleepSpans([night]);

    return (
        <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.label, getSpanInsets(span, axis)]}
        >
            <Text
                variant="axis"
                color={place ? PHASE_COLORS.astronomical : "onSleep"}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
            >
                {formatDuration(durationMin)}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    label: { alignItems: "center", justifyContent: "center" }
});

export default DurationLabel;
