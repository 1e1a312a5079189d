import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

import Text from "./Text";

/** The outlined row of a form field, with an optional label above and its error below. */
const FieldFrame = ({ label, error, isFocused = false, children }) => {
    const theme = useTheme();
    const validBorderColor = isFocused ? theme.accent : theme.border;

    return (
        <View style={styles.field}>
            {label && (
                <Text variant="label" color="textSecondary" style={styles.caption}>
                    {label}
                </Text>
            )}
            <View
                style={[
                    styles.box,
                    {
                        backgroundColor: theme.surface,
                        borderColor: error ? theme.danger : validBorderColor
                    }
                ]}
            >
                {children}
            </View>
            {error && (
                <Text
                    role="alert"
                    aria-live="polite"
                    variant="caption"
                    color="danger"
                    style={styles.caption}
                >
                    {error}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    caption: { paddingHorizontal: SPACING.xs },
    box: {
        flexDirection: "row",
        alignItems: "center",
        borderWidth: 1,
        borderRadius: RADIUS.md
    }
});

export default FieldFrame;
