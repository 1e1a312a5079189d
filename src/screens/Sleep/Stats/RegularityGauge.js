import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import Text from "@/components/Text";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { createArcPath } from "@/utils/circleGeometry";

import { MISSING_VALUE_TEXT } from "./formatAverages";

const MAX_SCORE = 100;
const STROKE_WIDTH = 9;
// The arc is open at the bottom.
const START_TURN = -3 / 8;
const SWEEP_TURNS = 3 / 4;

/** score is from 0 to 100, or null. */
const RegularityGauge = ({ score }) => {
    const theme = useTheme();
    const { isNarrow } = useLayout();
    const size = isNarrow ? 84 : 100;
    const circle = { center: size / 2, radius: (size - STROKE_WIDTH) / 2 };

    const createScorePath = (value) =>
        createArcPath(circle, START_TURN, START_TURN + (SWEEP_TURNS * value) / MAX_SCORE);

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
                        <Path d={createScorePath(MAX_SCORE)} stroke={theme.border} />
                        {score > 0 && (
                            <Path d={createScorePath(score)} stroke={theme.sleep} />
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
