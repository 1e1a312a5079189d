import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { SKY_GRADIENTS, SKY_STOP_LOCATIONS } from "@/theme/colors";

import AltitudeFade from "./AltitudeFade";

const [ZENITH_STOP, MIDDLE_STOP, HORIZON_STOP] = SKY_STOP_LOCATIONS;

/**
 * Interpolates SKY_GRADIENTS on the UI thread by fading each in over the one before. The
 * middle color lies at least minMiddleStop of the way from the zenith to the horizon.
 */
const SkyGradient = ({ altitude, groundHeight, minMiddleStop }) => {
    const locations = [ZENITH_STOP, Math.max(MIDDLE_STOP, minMiddleStop), HORIZON_STOP];

    const renderLayer = ({ sky, ground }) => (
        <View style={StyleSheet.absoluteFill}>
            <LinearGradient colors={sky} locations={locations} style={styles.sky} />
            <LinearGradient colors={ground} style={{ height: groundHeight }} />
        </View>
    );

    return (
        <>
            {renderLayer(SKY_GRADIENTS[0])}
            {SKY_GRADIENTS.slice(1).map((gradient, previousIndex) => (
                <AltitudeFade
                    key={gradient.altitudeDeg}
                    altitude={altitude}
                    hiddenAtDeg={SKY_GRADIENTS[previousIndex].altitudeDeg}
                    visibleAtDeg={gradient.altitudeDeg}
                >
                    {renderLayer(gradient)}
                </AltitudeFade>
            ))}
        </>
    );
};

const styles = StyleSheet.create({
    sky: { flex: 1 }
});

export default SkyGradient;
