import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { SUNRISE_ALTITUDE_DEG } from "@/domain/sun/lightPhases";
import { SKY_COLORS, SKY_GRADIENTS } from "@/theme/colors";

import AltitudeFade from "./AltitudeFade";
import { interpolateSamples } from "./sunPathGeometry";

const GLOW_RADIUS = 84;
const DISC_RADIUS = 12;
const RING_RADIUS = 7;
// The outer part of the glow, which is too faint to affect the contrast of text.
const GLOW_FRINGE = 8;

const GLOW_STOPS = [
    { offset: 0, stopColor: SKY_COLORS.sun, stopOpacity: 0.85 },
    { offset: 0.25, stopColor: SKY_COLORS.sunGlow, stopOpacity: 0.36 },
    { offset: 0.6, stopColor: SKY_COLORS.sunGlow, stopOpacity: 0.1 },
    { offset: 1, stopColor: SKY_COLORS.sunGlow, stopOpacity: 0 }
];

/**
 * Draws the sun on its path: a glowing disc above the horizon and a ring below it. The glow
 * shrinks to stay below glowTop, unless that is null.
 */
const SunMarker = ({ yCoordinates, progress, altitude, width, horizonY, glowTop }) => {
    const gradientId = useId();
    const positionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: progress.get() * width },
            { translateY: interpolateSamples(yCoordinates, progress.get()) }
        ]
    }));

    const glowScaleStyle = useAnimatedStyle(() => {
        const y = interpolateSamples(yCoordinates, progress.get());
        const radius = glowTop === null ? GLOW_RADIUS : y - glowTop + GLOW_FRINGE;

        return { transform: [{ scale: Math.min(1, radius / GLOW_RADIUS) }] };
    });

    return (
        <>
            <View style={[styles.skyClip, { height: horizonY }]}>
                <AltitudeFade altitude={altitude} hiddenAtDeg={-8} visibleAtDeg={0}>
                    <Animated.View style={[styles.glow, positionStyle]}>
                        <Animated.View style={glowScaleStyle}>
                            <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
                                <Defs>
                                    <RadialGradient id={gradientId}>
                                        {GLOW_STOPS.map((stop) => (
                                            <Stop key={stop.offset} {...stop} />
                                        ))}
                                    </RadialGradient>
                                </Defs>
                                <Circle
                                    cx={GLOW_RADIUS}
                                    cy={GLOW_RADIUS}
                                    r={GLOW_RADIUS}
                                    fill={`url(#${gradientId})`}
                                />
                            </Svg>
                        </Animated.View>
                    </Animated.View>
                </AltitudeFade>
            </View>
            <Animated.View style={[styles.ring, positionStyle]} />
            <AltitudeFade
                altitude={altitude}
                hiddenAtDeg={SUNRISE_ALTITUDE_DEG - 0.2}
                visibleAtDeg={SUNRISE_ALTITUDE_DEG}
            >
                <Animated.View style={[styles.disc, positionStyle]} />
            </AltitudeFade>
        </>
    );
};

const createCircleStyle = (radius) => ({
    position: "absolute",
    top: -radius,
    left: -radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius
});

const styles = StyleSheet.create({
    skyClip: { position: "absolute", top: 0, left: 0, right: 0, overflow: "hidden" },
    glow: createCircleStyle(GLOW_RADIUS),
    disc: { ...createCircleStyle(DISC_RADIUS), backgroundColor: SKY_COLORS.sun },
    ring: {
        ...createCircleStyle(RING_RADIUS),
        borderWidth: 2,
        borderColor: SKY_COLORS.sun,
        backgroundColor: SKY_GRADIENTS[0].sky[1]
    }
});

export default SunMarker;
