import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useElementSize } from "@/hooks/useElementSize";

import { useScrubGesture } from "./useScrubGesture";

/** Makes the sun's path draggable. A screen reader adjusts the Scrubber instead. */
const PathScrubArea = ({ timeline }) => {
    const [{ width }, handleLayout] = useElementSize();
    const gesture = useScrubGesture(timeline, { testId: "sun-path", width });

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                accessible
                role="img"
                aria-label="The sun’s path through the day. Its times are in the table below."
                onLayout={handleLayout}
                style={StyleSheet.absoluteFill}
            />
        </GestureDetector>
    );
};

export default PathScrubArea;
