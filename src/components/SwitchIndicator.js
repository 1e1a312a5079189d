import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";

const THUMB_SIZE = 22;
const TRAVEL = 20;
const INSET = 4;
const SLIDE_DURATION_MS = 150;

/** The picture of a switch in the palette's colors. Its SwitchRow is the control. */
const SwitchIndicator = ({ isOn }) => {
    const theme = useTheme();
    const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration }) }]
    }));

    return (
        <View
            style={[
                styles.track,
                { backgroundColor: isOn ? theme.accent : theme.border }
            ]}
        >
            <Animated.View
                style={[
                    styles.thumb,
                    { backgroundColor: isOn ? theme.onAccent : theme.textSecondary },
                    slideStyle
                ]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        width: THUMB_SIZE + TRAVEL + 2 * INSET,
        padding: INSET,
        borderRadius: RADIUS.pill
    },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill }
});

export default SwitchIndicator;
