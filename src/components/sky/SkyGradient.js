import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { SKY_GRADIENTS, SKY_STOP_LOCATIONS } from "@/theme/colors";

import AltitudeFade from "./AltitudeFade";

const renderLayer = ({ sky, ground }, groundHeight) => (
    <View style={StyleSheet.absoluteFill}>
        <LinearGradient colors={sky} locations={SKY_STOP_LOCATIONS} style={styles.sky} />
        <LinearGradient colors={ground} style={{ height: groundHeight }} />
    </View>
);

/** Interpolates SKY_GRADIENTS on the UI thread by fading each in over the one before. */
const SkyGradient = ({ altitude, groundHeight }) => (
    <>
        {renderLayer(SKY_GRADIENTS[0], groundHeight)}
        {SKY_GRADIENTS.slice(1).map((gradient, previousIndex) => (
            <AltitudeFade
                key={gradient.altitudeDeg}
                altitude={altitude}
                hiddenAtDeg={SKY_GRADIENTS[previousIndex].altitudeDeg}
                visibleAtDeg={gradient.altitudeDeg}
            >
                {renderLayer(gradient, groundHeight)}
            </AltitudeFade>
        ))}
    </>
);

const styles = StyleSheet.create({
    sky: { flex: 1 }
});

export default SkyGradient;
