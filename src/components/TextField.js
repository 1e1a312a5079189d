import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { BUTTON_HEIGHT, SPACING } from "@/theme/metrics";
import { DEFAULT_MAX_FONT_SCALE, FONTS } from "@/theme/typography";

import FieldFrame from "./FieldFrame";
import Icon from "./Icon";

/** A labelled input with its error below. `trailing` is an element inside the field. */
const TextField = ({
    label,
    isLabelHidden = false,
    error,
    icon,
    trailing,
    onFocus,
    onBlur,
    style,
    ...inputProps
}) => {
    const theme = useTheme();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <FieldFrame
            label={isLabelHidden ? null : label}
            error={error}
            isFocused={isFocused}
        >
            {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
            <TextInput
                aria-label={label}
                maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
                placeholderTextColor={theme.textSecondary}
                selectionColor={theme.accent}
                keyboardAppearance={theme.isDark ? "dark" : "light"}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[styles.input, { color: theme.text }, style]}
                {...inputProps}
            />
            {trailing}
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    icon: { marginLeft: SPACING.lg, marginRight: -SPACING.sm },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: BUTTON_HEIGHT,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        fontFamily: FONTS.regular,
        fontSize: 17,
        // The border shows focus.
        outlineStyle: "solid",
        outlineWidth: 0
    }
});

export default TextField;
