import { StyleSheet } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { calculateShadowRatio } from "@/domain/sun/shadow";
import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS } from "@/theme/colors";

import { useSunSample } from "../timeline/useSunSample";
import { CENTER, HORIZON, VIEW_BOX, createRay, projectPosition } from "./compassGeometry";

// The height, in view box units, of the object whose shadow is drawn.
const GNOMON_HEIGHT = 16;
const MAX_SHADOW_LENGTH = HORIZON.radius - 8;

/** Draws the sun and its shadow over a CompassDial; below the horizon the sun is a ring. */
const CompassSun = () => {
    const theme = useTheme();
    const sample = useSunSample();
    const shadowRatio = calculateShadowRatio(sample.altitude);
    const isSunUp = shadowRatio !== null;
    const { x, y } = projectPosition(sample);

    return (
        <Svg
            width="100%"
            height="100%"
            viewBox={VIEW_BOX}
            style={StyleSheet.absoluteFill}
        >
            {isSunUp && (
                <Line
                    {...createRay(
                        sample.azimuth + 180,
                        Math.min(shadowRatio * GNOMON_HEIGHT, MAX_SHADOW_LENGTH)
                    )}
                    stroke={theme.textSecondary}
                    strokeWidth={5}
                    strokeLinecap="round"
                    opacity={0.45}
                />
            )}
            <Circle cx={CENTER} cy={CENTER} r={3} fill={theme.text} />
            <Circle
                cx={x}
                cy={y}
                r={isSunUp ? 8 : 5}
                fill={isSunUp ? PHASE_COLORS.golden : theme.surface}
                stroke={isSunUp ? theme.surface : theme.textSecondary}
                strokeWidth={2}
            />
        </Svg>
    );
};

export default CompassSun;
