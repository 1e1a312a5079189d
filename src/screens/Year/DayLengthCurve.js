import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from "react-native-svg";

import { createCurvePath } from "@/components/sky/sunPathGeometry";
import { useTheme } from "@/hooks/useTheme";
import { PHASE_COLORS } from "@/theme/colors";

import { CURVE_HEIGHT } from "./dayLengthScale";

const DOT_SIZE = 14;

/** Draws yCoordinates, one per date, with seasonMarkers and a cursor at sharedIndex. */
const DayLengthCurve = ({ yCoordinates, ticks, seasonMarkers, sharedIndex, width }) => {
    const theme = useTheme();
    const gradientId = useId();
    const fillColor = theme.isDark ? theme.accent : PHASE_COLORS.golden;
    const columnWidth = width / yCoordinates.length;
    const curveWidth = width - columnWidth;
    const curvePath = createCurvePath(yCoordinates, curveWidth);

    const cursorStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (sharedIndex.get() + 0.5) * columnWidth }]
    }));
    const dotStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: yCoordinates[sharedIndex.get()] }]
    }));

    return (
        <>
            <Svg width={width} height={CURVE_HEIGHT}>
                <Defs>
                    <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                        <Stop offset={0} stopColor={fillColor} stopOpacity={0.4} />
                        <Stop offset={1} stopColor={fillColor} stopOpacity={0.04} />
                    </LinearGradient>
                </Defs>
                {ticks.map(({ y }) => (
                    <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={theme.border} />
                ))}
                <G transform={`translate(${columnWidth / 2} 0)`}>
                    <Path
                        d={`${curvePath}V${CURVE_HEIGHT}H0Z`}
                        fill={`url(#${gradientId})`}
                    />
                    <Path
                        d={curvePath}
                        fill="none"
                        stroke={theme.accent}
                        strokeWidth={2.5}
                        strokeLinejoin="round"
                    />
                    {seasonMarkers.map(({ dayIndex }) => (
                        <Circle
                            key={dayIndex}
                            cx={dayIndex * columnWidth}
                            cy={yCoordinates[dayIndex]}
                            r={4}
                            fill={theme.surface}
                            stroke={theme.accent}
                            strokeWidth={2}
                        />
                    ))}
                </G>
            </Svg>
            <Animated.View style={[styles.cursor, cursorStyle]}>
                <View style={[styles.line, { backgroundColor: theme.textSecondary }]} />
                <Animated.View
                    style={[
                        styles.dot,
                        { backgroundColor: theme.text, borderColor: theme.surface },
                        dotStyle
                    ]}
                />
            </Animated.View>
        </>
    );
};

const styles = StyleSheet.create({
    cursor: {
        position: "absolute",
        left: -DOT_SIZE / 2,
        width: DOT_SIZE,
        height: CURVE_HEIGHT,
        alignItems: "center",
        pointerEvents: "none"
    },
    line: { flex: 1, width: 1 },
    dot: {
        position: "absolute",
        top: -DOT_SIZE / 2,
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: DOT_SIZE / 2,
        borderWidth: 2
    }
});

export default memo(DayLengthCurve);
