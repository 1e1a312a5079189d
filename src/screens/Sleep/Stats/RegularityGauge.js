import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";

import { MISSING_VALUE_TEXT } from "./formatAverages";

const MAX_SCORE = 100;
const STROKE_WIDTH = 9;
const SWEEP_RAD = 1.5 * Math.PI;

/** Returns the first fraction of an arc that is open at the bottom of a square of size. */
const createArcPath = (size, fraction) => {
    const radius = (size - STROKE_WIDTH) / 2;
    const sweepRad = fraction * SWEEP_RAD;
    const formatPoint = (angleRad) =>
        `${size / 2 + radius * Math.sin(angleRad)} ${size / 2 - radius * Math.cos(angleRad)}`;
    const start = formatPoint(-SWEEP_RAD / 2);
    const end = formatPoint(sweepRad - SWEEP_RAD / 2);

    return `M${start}A${radius} ${radius} 0 ${Number(sweepRad > Math.PI)} 1 ${end}`;
};

/** score is from 0 to 100, or null. */
const RegularityGauge = ({ score }) => {
    const theme = useTheme();
    const { isNarrow } = useLayout();
    const size = isNarrow ? 84 : 100;

    return (
        <View
            accessible
            role="img"
            aria-label={
                score === null
                    ? "No regularity score"
                    : `Regularity ${score} of ${MAX_SCORE}`
            }
            style={styles.gauge}
        >
            <View style={[styles.dial, { width: size, height: size }]}>
                <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
                    <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
                        <Path d={createArcPath(size, 1)} stroke={theme.border} />
                        {score > 0 && (
                            <Path
                                d={createArcPath(size, score / MAX_SCORE)}
                                stroke={theme.sleep}
                            />
                        )}
                    </G>
                </Svg>
                <Text variant={isNarrow ? "value" : "title"} maxFontSizeMultiplier={1.1}>
                    {score ?? MISSING_VALUE_TEXT}
                </Text>
            </View>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                Regularity
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    gauge: { alignItems: "center" },
    // The caption moves up into the opening of the arc.
    dial: { alignItems: "center", justifyContent: "center", marginBottom: -6 }
});

export default RegularityGauge;
