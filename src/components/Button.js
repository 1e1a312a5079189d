import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { applyOpacity } from "@/theme/colors";
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const getColors = (theme, variant, tone) => {
    const toneColor = theme[tone];

    if (variant === "plain") return { background: "transparent", foreground: toneColor };
    if (variant === "tinted") {
        return { background: applyOpacity(toneColor, 0.1), foreground: toneColor };
    }
    return {
        background: toneColor,
        foreground: tone === "accent" ? theme.onAccent : theme.onSleep
    };
};

/**
 * variant is "filled", "tinted" or "plain". tone is the palette key of the button's color:
 * "accent", "sleep", "danger", "text" or "textSecondary".
 */
const Button = ({
    label,
    icon,
    variant = "filled",
    tone = "accent",
    isCompact = variant === "plain",
    isBusy = false,
    onPress,
    style,
    ...touchableProps
}) => {
    const { background, foreground } = getColors(useTheme(), variant, tone);

    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            onPress={isBusy ? undefined : onPress}
            style={[
                styles.button,
                isCompact && styles.compact,
                { backgroundColor: background },
                style
            ]}
            {...touchableProps}
        >
            {isBusy && <ActivityIndicator color={foreground} />}
            {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
            <Text
                variant={isCompact ? "bodyStrong" : "heading"}
                color={foreground}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.sm,
        minHeight: BUTTON_HEIGHT,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.pill
    },
    compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
    label: { flexShrink: 1, textAlign: "center" }
});

export default Button;
