import { useIsFocused } from "expo-router";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { ThemeContext, useTheme } from "@/hooks/useTheme";
import { ToastContext, useToast } from "@/hooks/useToast";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/theme/metrics";
import { PALETTES } from "@/theme/palettes";

import Button from "../Button";
import Text from "../Text";

/** Each screen renders its own, because a native modal covers the views of the root. */
const Toast = ({ bottomInset }) => {
    const toast = useContext(ToastContext);
    const showToast = useToast();
    const isFocused = useIsFocused();
    const theme = useTheme();

    if (!toast || !isFocused) return null;

    const handleActionPress = () => {
        showToast(null);
        toast.onAction();
    };

    return (
        <View style={[styles.anchor, { bottom: bottomInset + SPACING.md }]}>
            <View
                style={[
                    styles.toast,
                    {
                        backgroundColor: theme.isDark
                            ? theme.border
                            : PALETTES.dark.surface
                    }
                ]}
            >
                <ThemeContext value={theme.isDark ? theme : PALETTES.dark}>
                    <View style={styles.texts}>
                        <Text>{toast.message}</Text>
                        {toast.detail && (
                            <Text
                                variant="caption"
                                color="textSecondary"
                                numberOfLines={3}
                            >
                                {toast.detail}
                            </Text>
                        )}
                    </View>
                    {toast.actionLabel && (
                        <Button
                            variant="plain"
                            label={toast.actionLabel}
                            onPress={handleActionPress}
                        />
                    )}
                </ThemeContext>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    anchor: {
        position: "absolute",
        left: SPACING.lg,
        right: SPACING.lg,
        alignItems: "center",
        pointerEvents: "box-none"
    },
    toast: {
        width: "100%",
        maxWidth: 480,
        minHeight: BUTTON_HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        borderRadius: RADIUS.md,
        boxShadow: "0 6px 20px rgba(5, 8, 26, 0.3)"
    },
    texts: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
});

export default Toast;
