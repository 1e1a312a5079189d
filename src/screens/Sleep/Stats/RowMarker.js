import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useTheme } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";

const BORDER_WIDTH = 2;
const OVERHANG = 2 * BORDER_WIDTH;

/** Frames the selected row of a TimelineMap. The inner frame shows on any light phase. */
const RowMarker = ({ sharedIndex, rowHeight }) => {
    const theme = useTheme();
    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: sharedIndex.get() * rowHeight }]
    }));

    return (
        <Animated.View
            style={[
                styles.marker,
                styles.frame,
                { height: rowHeight + 2 * OVERHANG, borderColor: theme.surface },
                positionStyle
            ]}
        >
            <View style={[styles.inner, styles.frame, { borderColor: theme.sleep }]} />
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    marker: { position: "absolute", top: -OVERHANG, left: -OVERHANG, right: -OVERHANG },
    inner: { flex: 1 },
    frame: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.pill }
});

export default RowMarker;
