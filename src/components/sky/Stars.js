import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { SKY_COLORS } from "@/theme/colors";

/** Returns a repeatable pseudo-random number in [0, 1) for seed. */
const hashToUnit = (seed) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

const Stars = ({ width, height, count = 70 }) => (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {Array.from({ length: count }, (_, index) => {
            const verticalFraction = hashToUnit(index + 100);
            const brightness = hashToUnit(index + 200);

            return (
                <Circle
                    key={index}
                    cx={hashToUnit(index + 1) * width}
                    cy={verticalFraction * height}
                    r={0.5 + 0.6 * brightness}
                    fill={SKY_COLORS.text}
                    opacity={(0.3 + 0.6 * brightness) * (1 - 0.8 * verticalFraction)}
                />
            );
        })}
    </Svg>
);

export default memo(Stars);
