import { StyleSheet, View } from "react-native";

import { PHASE_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { PHASE_LABELS } from "@/utils/formatSun";

import ColorDot from "./ColorDot";
import Text from "./Text";

const LEGEND_LABELS = {
    ...PHASE_LABELS,
    nautical: "Nautical",
    astronomical: "Astronomical"
};

const PhaseLegend = () => (
    <View accessible style={styles.legend}>
        {Object.entries(LEGEND_LABELS).map(([phase, label]) => (
            <View key={phase} style={styles.item}>
                <ColorDot color={PHASE_COLORS[phase]} />
                <Text variant="caption" color="textSecondary" style={styles.label}>
                    {label}
                </Text>
            </View>
        ))}
        <Text variant="caption" color="textSecondary" style={styles.note}>
            Civil twilight = golden, sun down + blue hour
        </Text>
    </View>
);

const styles = StyleSheet.create({
    legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: 2 },
    item: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
    label: { flexShrink: 1 },
    note: { width: "100%", marginTop: SPACING.xs }
});

export default PhaseLegend;
