import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { useElementSize } from "@/hooks/useElementSize";

import AltitudeFade from "./AltitudeFade";
import SkyGradient from "./SkyGradient";
import Stars from "./Stars";
import SunMarker from "./SunMarker";
import SunPath from "./SunPath";
import { interpolateSamples, projectAltitudes } from "./sunPathGeometry";

/**
 * Fills its parent with the sky and the sun's path. altitudes comes from sampleSunPath and
 * `progress` is a shared value in [0, 1] along it. The horizon is groundHeight above the
 * bottom; the path stays within pathHeight above and pathDepth below it. With brightHeight,
 * the horizon's light and the sun's glow end that far above the horizon, which keeps the
 * contrast of white text higher up.
 */
const Sky = ({
    altitudes,
    progress,
    groundHeight,
    pathHeight,
    pathDepth,
    brightHeight
}) => {
    const [{ width, height }, handleLayout] = useElementSize();
    const horizonY = height - groundHeight;
    const brightTop = brightHeight ? Math.max(0, horizonY - brightHeight) : null;
    const altitude = useDerivedValue(() => interpolateSamples(altitudes, progress.get()));
    const yCoordinates = useMemo(
        () => projectAltitudes(altitudes, { horizonY, pathHeight, pathDepth }),
        [altitudes, horizonY, pathHeight, pathDepth]
    );
    const geometry = { yCoordinates, progress, width, horizonY };

    return (
        <View
            aria-hidden
            onLayout={handleLayout}
            style={[StyleSheet.absoluteFill, styles.sky]}
        >
            <SkyGradient
                altitude={altitude}
                groundHeight={groundHeight}
                minMiddleStop={brightTop ? brightTop / horizonY : 0}
            />
            {horizonY > 0 && (
                <>
                    <AltitudeFade altitude={altitude} hiddenAtDeg={-6} visibleAtDeg={-15}>
                        <Stars width={width} height={horizonY} />
                    </AltitudeFade>
                    <SunPath {...geometry} height={height} />
                    <SunMarker {...geometry} altitude={altitude} glowTop={brightTop} />
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    sky: { overflow: "hidden", pointerEvents: "none" }
});

export default memo(Sky);
