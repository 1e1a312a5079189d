import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { MINUTE_MS } from "@/domain/time/units";
import { PHASE_COLORS } from "@/theme/colors";

/** Draws segments from calculatePhaseSegments side by side; children are drawn on top. */
const PhaseBar = ({ segments, height = 12, radius = height / 2, style, children }) => (
    <View style={[styles.bar, { height, borderRadius: radius }, style]}>
        {segments.map(({ phase, start, end }) => (
            <View
                key={start}
                style={{
                    flex: (end - start) / MINUTE_MS,
                    backgroundColor: PHASE_COLORS[phase]
                }}
            />
        ))}
        {children}
    </View>
);

const styles = StyleSheet.create({
    bar: { flexDirection: "row", overflow: "hidden" }
});

export default memo(PhaseBar);
