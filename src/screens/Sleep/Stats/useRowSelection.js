import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "@/hooks/useServices";

// A vertical drag scrolls the screen, unless the finger first rests for this long.
const LONG_PRESS_DURATION_MS = 200;
const MAX_TAP_DISTANCE = 8;

/**
 * Selects one of rows, each rowHeight high, starting with the newest logged one. sharedIndex
 * follows `gesture` on the UI thread and `index` follows it in React; selectIndex sets both.
 */
export const useRowSelection = (rows, rowHeight) => {
    const { haptics } = useServices();
    const [index, setIndex] = useState(() => rows.findIndex((row) => row.sleepDay));
    const sharedIndex = useSharedValue(index);
    const lastIndex = rows.length - 1;

    const selectIndex = (nextIndex) => {
        sharedIndex.set(nextIndex);
        setIndex(nextIndex);
    };

    const handleIndexChange = (nextIndex) => {
        haptics.playTick();
        setIndex(nextIndex);
    };

    const handleTouch = ({ y }) => {
        "worklet";
        const nextIndex = Math.min(lastIndex, Math.max(0, Math.floor(y / rowHeight)));
        if (nextIndex === sharedIndex.get()) return;

        sharedIndex.set(nextIndex);
        scheduleOnRN(handleIndexChange, nextIndex);
    };

    const gesture = Gesture.Race(
        Gesture.Pan()
            .withTestId("timeline-drag")
            .activateAfterLongPress(LONG_PRESS_DURATION_MS)
            .onStart(handleTouch)
            .onUpdate(handleTouch),
        Gesture.Tap()
            .withTestId("timeline-tap")
            .maxDistance(MAX_TAP_DISTANCE)
            .onStart(handleTouch)
    );

    return { index, sharedIndex, selectIndex, gesture };
};
