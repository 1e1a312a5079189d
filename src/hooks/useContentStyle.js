import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_COLUMNS_WIDTH, MAX_TEXT_WIDTH } from "@/theme/metrics";

import { useLayout } from "./useLayout";

/** Returns the style that centers content within the screen's margins and safe area. */
export const useContentStyle = (hasColumns = false) => {
    const { isWide, margin } = useLayout();
    const insets = useSafeAreaInsets();
    const contentWidth = hasColumns && isWide ? MAX_COLUMNS_WIDTH : MAX_TEXT_WIDTH;

    return {
        alignSelf: "center",
        width: "100%",
        maxWidth: contentWidth + 2 * margin + insets.left + insets.right,
        paddingLeft: margin + insets.left,
        paddingRight: margin + insets.right
    };
};
