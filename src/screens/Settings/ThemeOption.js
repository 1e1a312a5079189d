import { StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";

import ThemePreview from "./ThemePreview";

const RING_WIDTH = 2;

/** A radio button that previews each of `palettes`, side by side. */
const ThemeOption = ({ label, palettes, isSelected, isLocked, onPress, style }) => {
    const theme = useTheme();
    const { isNarrow } = useLayout();

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={isLocked ? `${label}, needs Plus` : label}
            onPress={onPress}
            style={[styles.option, style]}
        >
            <View
                style={[
                    styles.ring,
                    { borderColor: isSelected ? theme.accent : theme.surface }
                ]}
            >
                <View style={[styles.previews, { borderColor: theme.border }]}>
                    {palettes.map((palette) => (
                        <View key={palette.background} style={styles.preview}>
                            <ThemePreview palette={palette} height={isNarrow ? 58 : 74} />
                        </View>
                    ))}
                </View>
            </View>
            <View style={styles.labelRow}>
                {isSelected && <Icon name="checkmark-circle" size={14} color="accent" />}
                <Text
                    variant="label"
                    color={isSelected ? "text" : "textSecondary"}
                    maxFontSizeMultiplier={1.4}
                >
                    {label}
                </Text>
                {isLocked && <Icon name="lock-closed" size={12} color="textSecondary" />}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    option: { gap: SPACING.xs, padding: RING_WIDTH, paddingBottom: SPACING.sm },
    ring: {
        padding: RING_WIDTH,
        borderWidth: RING_WIDTH,
        borderRadius: RADIUS.md + 2 * RING_WIDTH
    },
    previews: {
        flexDirection: "row",
        borderWidth: 1,
        borderRadius: RADIUS.md,
        overflow: "hidden"
    },
    preview: { flex: 1 },
    labelRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        columnGap: SPACING.xs
    }
});

export default ThemeOption;
