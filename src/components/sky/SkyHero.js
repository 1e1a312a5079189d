import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentStyle } from "@/hooks/useContentStyle";
import { useLayout } from "@/hooks/useLayout";
import { ThemeContext } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ON_SKY_PALETTE } from "@/theme/palettes";

import Sky from "./Sky";

const PATH_DEPTH = 38;
const AXIS_HEIGHT = 24;
const GROUND_HEIGHT = PATH_DEPTH + AXIS_HEIGHT + RADIUS.sheet;
// The gap between the children and the highest point of the path.
const TEXT_CLEARANCE = 28;

/**
 * The hero of a SkyScreen: children in white above the sun's path, so that the path never
 * crosses them at any text size. `axis` lies below the path, and pathOverlay covers both.
 */
const SkyHero = ({ altitudes, progress, axis, pathOverlay, children }) => {
    const insets = useSafeAreaInsets();
    const { isWide } = useLayout();
    const contentStyle = useContentStyle(true);
    const pathHeight = isWide ? 104 : 88;
    const brightHeight = pathHeight + TEXT_CLEARANCE;

    return (
        <ThemeContext value={ON_SKY_PALETTE}>
            <Sky
                altitudes={altitudes}
                progress={progress}
                groundHeight={GROUND_HEIGHT}
                brightHeight={brightHeight}
                pathHeight={pathHeight}
                pathDepth={PATH_DEPTH}
            />
            <View
                style={[
                    contentStyle,
                    { paddingTop: insets.top + SPACING.sm, gap: SPACING.md }
                ]}
            >
                {children}
            </View>
            <View style={[styles.pathArea, { height: brightHeight + GROUND_HEIGHT }]}>
                {axis}
                {pathOverlay}
            </View>
        </ThemeContext>
    );
};

const styles = StyleSheet.create({
    pathArea: { justifyContent: "flex-end", paddingBottom: RADIUS.sheet + SPACING.xs }
});

export default SkyHero;
