import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import NightAxisLabels from "@/components/NightAxisLabels";
import NightBar from "@/components/NightBar";
import { calculateNightAxis, listSleepSpans } from "@/domain/sleep/nightAxis";
import { listNightHandles } from "@/domain/sleep/nightHandles";
import { getNightClockTimes } from "@/domain/sleep/nightTimes";
import { toClockTime } from "@/domain/time/clockTime";
import { useElementSize } from "@/hooks/useElementSize";
import { useServices } from "@/hooks/useServices";
import { RADIUS, SPACING } from "@/theme/metrics";

import SleepRange from "./SleepRange";
import { useHandleDrag } from "./useHandleDrag";

const BAR_HEIGHT = 48;

/** onChange receives { bedtime } or { wakeTime } as a clock time. */
const DraggableNightBar = ({ night, place, onChange }) => {
    const { haptics } = useServices();
    const [{ width }, handleLayout] = useElementSize();
    // The axis follows the times, but must not move under the finger.
    const [frozenAxis, setFrozenAxis] = useState(null);
    const axis = frozenAxis ?? calculateNightAxis(listSleepSpans([night]));
    const handles = listNightHandles(getNightClockTimes(night), axis);

    const handleMove = (field, minute) => {
        haptics.playTick();
        onChange({ [field]: toClockTime(minute) });
    };

    const { pan, drag } = useHandleDrag({
        handles,
        axis,
        width,
        onMove: handleMove,
        onActiveChange: (isActive) => setFrozenAxis(isActive ? axis : null)
    });

    return (
        <View style={styles.chart}>
            <GestureDetector gesture={pan} touchAction="pan-y">
                <View collapsable={false} onLayout={handleLayout}>
                    <NightBar
                        date={night.date}
                        spans={[]}
                        axis={axis}
                        place={place}
                        height={BAR_HEIGHT}
                        radius={RADIUS.md}
                    />
                    {handles.length > 0 && (
                        <SleepRange
                            handles={handles}
                            drag={drag}
                            axis={axis}
                            place={place}
                            onMove={handleMove}
                        />
                    )}
                </View>
            </GestureDetector>
            <NightAxisLabels axis={axis} />
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { gap: SPACING.xs }
});

export default DraggableNightBar;
