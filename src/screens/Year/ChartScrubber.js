import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useElementSize } from "@/hooks/useElementSize";

// A drag that moves this far sideways scrubs; one that moves this far vertically scrolls.
const ACTIVATION_DISTANCE = 8;

const ADJUST_ACTIONS = [
    { name: "increment", step: 1 },
    { name: "decrement", step: -1 }
];

/**
 * Selects one of itemCount equal columns by tap, drag or screen reader. `selection` comes
 * from useChartSelection, and children is a function of the measured width. extraActions,
 * an array of { name, label, step }, adds larger screen-reader steps.
 */
const ChartScrubber = ({
    label,
    valueText,
    itemCount,
    selection,
    height,
    extraActions = [],
    children
}) => {
    const [{ width }, handleLayout] = useElementSize();
    const { index, sharedIndex, setIndex, selectIndex } = selection;
    const actions = [...ADJUST_ACTIONS, ...extraActions];

    const gesture = useMemo(() => {
        const handleTouch = ({ x }) => {
            "worklet";
            const columnIndex = Math.floor((x / width) * itemCount);
            const nextIndex = clamp(columnIndex, 0, itemCount - 1);
            if (nextIndex === sharedIndex.get()) return;

            sharedIndex.set(nextIndex);
            scheduleOnRN(setIndex, nextIndex);
        };

        return Gesture.Race(
            Gesture.Pan()
                .withTestId(`${label}: drag`)
                .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
                .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
                .onUpdate(handleTouch),
            Gesture.Tap().maxDistance(ACTIVATION_DISTANCE).onEnd(handleTouch)
        );
    }, [label, width, itemCount, sharedIndex, setIndex]);

    const handleAccessibilityAction = ({ nativeEvent }) => {
        const { step } = actions.find(({ name }) => name === nativeEvent.actionName);

        selectIndex(clamp(index + step, 0, itemCount - 1));
    };

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                accessible
                // iOS derives the adjustable trait from this prop, not from role="slider".
                accessibilityRole="adjustable"
                aria-label={label}
                aria-valuetext={valueText}
                accessibilityActions={actions}
                onAccessibilityAction={handleAccessibilityAction}
                onLayout={handleLayout}
                style={{ height }}
            >
                {width > 0 && children(width)}
            </View>
        </GestureDetector>
    );
};

export default ChartScrubber;
