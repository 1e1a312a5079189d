import { useCallback, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

/**
 * Returns the selected item of a chart twice: sharedIndex follows the finger on the UI
 * thread, and `index` follows it in React through setIndex. selectIndex sets both.
 */
export const useChartSelection = (initialIndex) => {
    const [index, setIndex] = useState(initialIndex);
    const sharedIndex = useSharedValue(initialIndex);

    const selectIndex = useCallback(
        (nextIndex) => {
            sharedIndex.set(nextIndex);
            setIndex(nextIndex);
        },
        [sharedIndex]
    );

    return { index, sharedIndex, setIndex, selectIndex };
};
