import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";
import { SPACING } from "@/theme/metrics";

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
const RETURN_DURATION_MS = 180;

/**
 * Calls onDelete when children are released 110 points or more to the left. onDelete
 * resolves to false on failure, and the row then returns.
 */
const SwipeToDelete = ({ testId, onDelete, children }) => {
    const theme = useTheme();
    const returnDurationMs = useReducedMotion() ? 0 : RETURN_DURATION_MS;
    const offsetX = useSharedValue(0);
    // The action is mounted on the first swipe, which keeps scrolling cheap.
    const [isActionMounted, setIsActionMounted] = useState(false);

    const handleRelease = async (isPastThreshold) => {
        if (isPastThreshold && (await onDelete())) return;
        offsetX.set(withTiming(0, { duration: returnDurationMs }));
    };

    const pan = Gesture.Pan()
        .withTestId(testId)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsActionMounted, true))
        .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, isCompleted) =>
            scheduleOnRN(handleRelease, isCompleted && translationX <= -DELETE_DISTANCE)
        );

    const rowStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offsetX.get() }]
    }));

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <View collapsable={false}>
                <Animated.View style={rowStyle}>
                    {children}
                    {isActionMounted && (
                        <View
                            aria-hidden
                            style={[styles.action, { backgroundColor: theme.danger }]}
                        >
                            <Icon name="trash" color="surface" />
                            <Text
                                variant="bodyStrong"
                                color="surface"
                                maxFontSizeMultiplier={1}
                            >
                                Delete
                            </Text>
                        </View>
                    )}
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    // The action trails the row, so its label is whole when a release would delete.
    action: {
        position: "absolute",
        top: 0,
        bottom: 0,
        left: "100%",
        width: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        paddingLeft: SPACING.xl
    }
});

export default SwipeToDelete;
