import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { ThemeContext } from "@/hooks/useTheme";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ON_SKY_PALETTE } from "@/theme/palettes";

const GRADIENTS = {
    night: ["#1D2A6B", "#4A4A96"],
    dawn: ["#27407F", "#6A5494", "#A85660"]
};

/** A highlighted card; variant is "night" or "dawn". Its children render in white. */
const GradientCard = ({ variant = "night", style, children }) => (
    <LinearGradient
        colors={GRADIENTS[variant]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.9, y: 1 }}
        style={[styles.card, style]}
    >
        <ThemeContext value={ON_SKY_PALETTE}>{children}</ThemeContext>
    </LinearGradient>
);

const styles = StyleSheet.create({
    card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg }
});

export default GradientCard;
