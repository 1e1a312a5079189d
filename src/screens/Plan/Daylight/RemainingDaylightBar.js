import { StyleSheet, View } from "react-native";

import PhaseBar from "@/components/PhaseBar";
import { MINUTE_MS } from "@/domain/time/units";
import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS } from "@/theme/colors";

const HEIGHT = 16;
const TRACK_HEIGHT = 6;

/** Draws the time from wakeTimestamp to sunset over a thin track of the day's light. */
const RemainingDaylightBar = ({ sunPath, wakeTimestamp, remainingMin }) => {
    const theme = useTheme();
    const { start, end, segments } = sunPath;
    const barEnd = Math.min(end, wakeTimestamp + remainingMin * MINUTE_MS);
    const toPercentage = (durationMs) => `${(100 * durationMs) / (end - start)}%`;
    const left = toPercentage(wakeTimestamp - start);
    const barSegments = segments
        .map((segment) => ({
            phase: segment.phase,
            start: Math.max(segment.start, wakeTimestamp),
            end: Math.min(segment.end, barEnd)
        }))
        .filter((segment) => segment.start < segment.end);

    return (
        <View style={styles.frame}>
            <View style={[styles.track, { backgroundColor: theme.border }]}>
                <PhaseBar
                    segments={segments}
                    height={TRACK_HEIGHT}
                    style={styles.dimmed}
                />
            </View>
            {remainingMin > 0 && (
                <PhaseBar
                    segments={barSegments}
                    height={HEIGHT}
                    radius={4}
                    style={[
                        styles.bar,
                        { left, width: toPercentage(barEnd - wakeTimestamp) }
                    ]}
                />
            )}
            <View style={[styles.wakeMarker, { left, backgroundColor: theme.text }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { height: HEIGHT + 6, justifyContent: "center" },
    track: { borderRadius: TRACK_HEIGHT / 2 },
    dimmed: { opacity: 0.3 },
    bar: {
        position: "absolute",
        top: 3,
        borderWidth: 1,
        borderColor: PHASE_COLORS.golden
    },
    wakeMarker: {
        position: "absolute",
        top: 0,
        bottom: 0,
        width: 3,
        marginLeft: -1,
        borderRadius: 2
    }
});

export default RemainingDaylightBar;
