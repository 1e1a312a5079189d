import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import PhaseBar from "@/components/PhaseBar";
import { useElementSize } from "@/hooks/useElementSize";
import { useTheme } from "@/hooks/useTheme";
import { SCRIM_COLOR, SKY_COLORS } from "@/theme/colors";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";

import { useScrubGesture } from "./useScrubGesture";

const THUMB_RADIUS = 14;
const TRACK_HEIGHT = 16;

const Scrubber = ({ timeline }) => {
    const theme = useTheme();
    const { sunPath, progress } = timeline;
    const [{ width }, handleLayout] = useElementSize();
    const trackWidth = Math.max(0, width - 2 * THUMB_RADIUS);
    const gesture = useScrubGesture(timeline, {
        testId: "scrubber",
        width,
        inset: THUMB_RADIUS
    });
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: progress.get() * trackWidth }]
    }));

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View onLayout={handleLayout} style={styles.target}>
                <PhaseBar
                    segments={sunPath.segments}
                    height={TRACK_HEIGHT}
                    style={[styles.track, { outlineColor: theme.border }]}
                />
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    target: { height: TOUCH_TARGET_SIZE, justifyContent: "center" },
    // The outline keeps the night visible on a dark background.
    track: { marginHorizontal: THUMB_RADIUS, outlineStyle: "solid", outlineWidth: 1 },
    thumb: {
        position: "absolute",
        top: TOUCH_TARGET_SIZE / 2 - THUMB_RADIUS,
        left: 0,
        width: 2 * THUMB_RADIUS,
        height: 2 * THUMB_RADIUS,
        borderRadius: THUMB_RADIUS,
        backgroundColor: SKY_COLORS.text,
        boxShadow: `0 1px 5px ${SCRIM_COLOR}`
    }
});

export default Scrubber;
