import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getSleepStyle } from "@/components/NightBar";
import { useTheme } from "@/hooks/useTheme";

import RangeHandle from "./RangeHandle";

const RANGE_HEIGHT = 22;

/** The sleep between one or two handles. It follows `drag` on the UI thread. */
const SleepRange = ({ handles, drag, axis, place, onMove }) => {
    const theme = useTheme();

    const positionStyle = useAnimatedStyle(() => {
        const activeDrag = drag.get();
        const percents = handles.map(({ field, minute }) => {
            const shownMinute =
                activeDrag?.handle.field === field ? activeDrag.minute : minute;

            return (100 * (shownMinute - axis.startMin)) / (axis.endMin - axis.startMin);
        });

        return {
            left: `${percents[0]}%`,
            width: `${percents[percents.length - 1] - percents[0]}%`
        };
    });

    return (
        <Animated.View
            style={[
                getSleepStyle(RANGE_HEIGHT, place, theme),
                styles.range,
                positionStyle
            ]}
        >
            {handles.map((handle) => (
                <RangeHandle key={handle.field} handle={handle} onMove={onMove} />
            ))}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    range: { justifyContent: "center" }
});

export default SleepRange;
