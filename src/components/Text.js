import { Text as NativeText, StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TYPOGRAPHY } from "@/theme/typography";
import { attachUnits } from "@/utils/attachUnits";

/** variant is a key of TYPOGRAPHY; color is a palette key or a literal color. */
const Text = ({
    variant = "body",
    color = "text",
    align,
    style,
    children,
    ...textProps
}) => {
    const theme = useTheme();

    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
            style={[
                styles.text,
                TYPOGRAPHY[variant],
                { color: theme[color] ?? color, textAlign: align },
                style
            ]}
            {...textProps}
        >
            {typeof children === "string" ? attachUnits(children) : children}
        </NativeText>
    );
};

const styles = StyleSheet.create({
    text: { fontVariant: ["tabular-nums"], includeFontPadding: false }
});

export default Text;
