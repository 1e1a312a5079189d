import { useWindowDimensions } from "react-native";

import { SPACING, WIDE_LAYOUT_MIN_WIDTH } from "@/theme/metrics";

const NARROW_MAX_WIDTH = 350;
const LARGE_FONT_SCALE = 1.3;

/**
 * isWide: the window has a side bar and room for two columns. isNarrow: a small phone.
 * isLargeText: rows of side-by-side text should stack. margin: the screen's side margin.
 */
export const useLayout = () => {
    const { width, fontScale } = useWindowDimensions();
    const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;

    return {
        isWide,
        isNarrow: width <= NARROW_MAX_WIDTH,
        isLargeText: fontScale >= LARGE_FONT_SCALE,
        margin: isWide ? SPACING.xl : SPACING.lg
    };
};
