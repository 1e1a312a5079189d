import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

/**
 * Fills its parent. Its opacity is 0 when the shared value `altitude` is at hiddenAtDeg
 * and 1 at visibleAtDeg.
 */
const AltitudeFade = ({ altitude, hiddenAtDeg, visibleAtDeg, children }) => {
    const fadeStyle = useAnimatedStyle(() => {
        const fraction = (altitude.get() - hiddenAtDeg) / (visibleAtDeg - hiddenAtDeg);

        return { opacity: Math.min(1, Math.max(0, fraction)) };
    });

    return (
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
            {children}
        </Animated.View>
    );
};

export default AltitudeFade;
