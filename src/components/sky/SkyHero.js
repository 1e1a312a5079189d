import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentStyle } from "@/hooks/useContentStyle";
import { useLayout } from "@/hooks/useLayout";
import { ThemeContext } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ON_SKY_PALETTE } from "@/theme/palettes";

import Sky from "./Sky";

const PATH_DEPTH = 54;
const VISIBLE_GROUND_HEIGHT = 60;

/**
 * The hero of a SkyScreen: children in white above the sun's path, so that the path never
 * crosses them at any text size. renderPathOverlay({ horizonY }) draws over the path area.
 */
const SkyHero = ({ altitudes, progress, renderPathOverlay, children }) => {
    const insets = useSafeAreaInsets();
    const { isWide } = useLayout();
    const contentStyle = useContentStyle(true);
    const pathHeight = isWide ? 104 : 88;
    const groundHeight = VISIBLE_GROUND_HEIGHT + RADIUS.sheet;
    const horizonY = SPACING.xl + pathHeight;

    return (
        <ThemeContext value={ON_SKY_PALETTE}>
            <Sky
                altitudes={altitudes}
                progress={progress}
                groundHeight={groundHeight}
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
            <View style={{ height: horizonY + groundHeight }}>
                {renderPathOverlay?.({ horizonY })}
            </View>
        </ThemeContext>
    );
};

export default SkyHero;
