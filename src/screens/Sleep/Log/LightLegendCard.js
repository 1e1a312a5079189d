import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import ColorDot from "@/components/ColorDot";
import Text from "@/components/Text";
import { selectPlaces } from "@/state/reducers/placesReducer";
import { PHASE_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { PHASE_LABELS } from "@/utils/formatSun";

const LightLegendCard = () => {
    const hasPlaces = useSelector(selectPlaces).length > 0;

    if (!hasPlaces) return null;
    return (
        <Card title="The light behind your sleep">
            <View style={styles.entries}>
                {Object.entries(PHASE_LABELS).map(([phase, label]) => (
                    <View key={phase} style={styles.entry}>
                        <ColorDot color={PHASE_COLORS[phase]} />
                        <Text variant="caption">{label}</Text>
                    </View>
                ))}
            </View>
            <Text variant="caption" color="textSecondary">
                Civil twilight is the golden hour with the sun down and the blue hour
                together.
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    entries: {
        flexDirection: "row",
        flexWrap: "wrap",
        rowGap: SPACING.sm,
        columnGap: SPACING.lg
    },
    entry: { flexDirection: "row", alignItems: "center", gap: 6 }
});

export default LightLegendCard;
