import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Line, Path } from "react-native-svg";

import { SKY_COLORS } from "@/theme/colors";

import { createCurvePath } from "./sunPathGeometry";

const STROKE = {
    fill: "none",
    stroke: SKY_COLORS.text,
    strokeLinecap: "round",
    strokeLinejoin: "round"
};

/** Draws the day's path: solid up to the shared value `progress`, dotted after it. */
const SunPath = ({ yCoordinates, progress, width, height, horizonY }) => {
    const curve = createCurvePath(yCoordinates, width);
    const daylightArea = `${createCurvePath(
        yCoordinates.map((y) => Math.min(y, horizonY)),
        width
    )}V${horizonY}H0Z`;

    // A clipping view slides with the sun while its content slides back by the same amount.
    const clipStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (progress.get() - 1) * width }]
    }));
    const elapsedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (1 - progress.get()) * width }]
    }));

    return (
        <>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                <Path d={daylightArea} fill={SKY_COLORS.text} opacity={0.09} />
                <Line
                    x1={0}
                    x2={width}
                    y1={horizonY}
                    y2={horizonY}
                    {...STROKE}
                    opacity={0.25}
                />
                <Path
                    d={curve}
                    {...STROKE}
                    strokeWidth={1.5}
                    strokeDasharray="1.5 5"
                    opacity={0.55}
                />
            </Svg>
            <Animated.View style={[styles.clip, { width, height }, clipStyle]}>
                <Animated.View style={elapsedStyle}>
                    <Svg width={width} height={height}>
                        <Path d={curve} {...STROKE} strokeWidth={2} opacity={0.3} />
                    </Svg>
                    <Svg width={width} height={horizonY} style={styles.clip}>
                        <Path d={curve} {...STROKE} strokeWidth={2.5} />
                    </Svg>
                </Animated.View>
            </Animated.View>
        </>
    );
};

const styles = StyleSheet.create({
    clip: { position: "absolute", top: 0, left: 0, overflow: "hidden" }
});

export default SunPath;
