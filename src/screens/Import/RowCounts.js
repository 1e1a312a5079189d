import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import ColorDot from "@/components/ColorDot";
import Text from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { applyOpacity } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";

const BAR_HEIGHT = 10;

/** Shows how the file's rows divide, as a bar and its legend. */
const RowCounts = ({ preview }) => {
    const theme = useTheme();
    const groups = [
        { label: "New", count: preview.newNights.length, color: theme.sleep },
        {
            label: "Already in your log",
            count: preview.duplicateRows.length,
            color: applyOpacity(theme.sleep, 0.3)
        },
        {
            label: "Cannot be imported",
            count: preview.invalidRows.length,
            color: theme.accent
        }
    ];

    return (
        <Card>
            <View aria-hidden style={styles.bar}>
                {groups
                    .filter(({ count }) => count > 0)
                    .map(({ label, count, color }) => (
                        <View
                            key={label}
                            style={[
                                styles.segment,
                                { flex: count, backgroundColor: color }
                            ]}
                        />
                    ))}
            </View>
            {groups.map(({ label, count, color }) => (
                <View
                    key={label}
                    accessible
                    aria-label={`${label}: ${count}`}
                    style={styles.row}
                >
                    <ColorDot color={color} />
                    <Text style={styles.label}>{label}</Text>
                    <Text variant="bodyStrong">{count.toLocaleString("en-US")}</Text>
                </View>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: "row", gap: 3, height: BAR_HEIGHT },
    segment: { minWidth: BAR_HEIGHT, borderRadius: RADIUS.pill },
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    label: { flex: 1 }
});

export default RowCounts;
