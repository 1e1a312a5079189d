import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { getAxisFraction } from "@/domain/sleep/nightAxis";
import { calculateAxisPhases } from "@/domain/sleep/nightLight";
import { MINUTE_MS } from "@/domain/time/units";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";
import { SLEEP_ON_LIGHT_COLORS } from "@/theme/sleepColors";

import PhaseBar from "./PhaseBar";

const SLEEP_HEIGHT_RATIO = 0.5;

const COLORS_ON_LIGHT = {
    backgroundColor: SLEEP_ON_LIGHT_COLORS.fill,
    borderColor: SLEEP_ON_LIGHT_COLORS.outline
};

/** Returns the style of a sleep that is sleepHeight high, on place's light or a plain track. */
export const getSleepStyle = (sleepHeight, place, theme) => [
    styles.sleep,
    { height: sleepHeight, marginTop: -sleepHeight / 2 },
    place ? COLORS_ON_LIGHT : { backgroundColor: theme.sleep, borderColor: theme.sleep }
];

const getSpanPosition = (span, axis, sleepHeight) => {
    const startPercent = 100 * getAxisFraction(axis, span.startMin);
    const endPercent = 100 * getAxisFraction(axis, span.endMin);

    return span.startMin === span.endMin
        ? { left: `${startPercent}%`, width: sleepHeight, marginLeft: -sleepHeight / 2 }
        : { left: `${startPercent}%`, width: `${endPercent - startPercent}%` };
};

/**
 * Draws the spans of a wake date over that date's light at place; a null place gives a
 * plain track, and an empty span a dot. nightAxis.js describes spans and axis. The bar is
 * decorative, so the caller supplies its text summary.
 */
const NightBar = ({ date, spans, axis, place, height = 14, radius, style }) => {
    const theme = useTheme();
    const { startMin, endMin } = axis;
    const sleepHeight = Math.round(height * SLEEP_HEIGHT_RATIO);

    const segments = useMemo(() => {
        const phases = place
            ? calculateAxisPhases(place, date, { startMin, endMin })
            : [];

        return phases.map((phase) => ({
            phase: phase.phase,
            start: phase.startMin * MINUTE_MS,
            end: phase.endMin * MINUTE_MS
        }));
    }, [place, date, startMin, endMin]);

    return (
        <PhaseBar
            segments={segments}
            height={height}
            radius={radius}
            style={[!place && { backgroundColor: theme.border }, style]}
        >
            {spans.map((span, index) => (
                <View
                    key={index}
                    style={[
                        getSleepStyle(sleepHeight, place, theme),
                        getSpanPosition(span, axis, sleepHeight)
                    ]}
                />
            ))}
        </PhaseBar>
    );
};

const styles = StyleSheet.create({
    sleep: { position: "absolute", top: "50%", borderWidth: 1, borderRadius: RADIUS.pill }
});

export default NightBar;
