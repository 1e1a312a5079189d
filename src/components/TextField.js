import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/theme/metrics";
import { DEFAULT_MAX_FONT_SCALE, FONTS } from "@/theme/typography";

import Icon from "./Icon";
import Text from "./Text";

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
    const idleBorderColor = isFocused ? theme.accent : theme.border;

    return (
        <View style={styles.field}>
            {!isLabelHidden && (
                <Text variant="label" color="textSecondary" style={styles.note}>
                    {label}
                </Text>
            )}
            <View
                style={[
                    styles.box,
                    {
                        backgroundColor: theme.surface,
                        borderColor: error ? theme.danger : idleBorderColor
                    }
                ]}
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
            </View>
            {error && (
                <Text role="alert" variant="caption" color="danger" style={styles.note}>
                    {error}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    note: { paddingHorizontal: SPACING.xs },
    box: {
        flexDirection: "row",
        alignItems: "center",
        borderWidth: 1,
        borderRadius: RADIUS.md
    },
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
