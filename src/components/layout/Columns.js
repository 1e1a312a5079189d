import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

/** Puts left and right side by side in a wide window, and one above the other otherwise. */
const Columns = ({ left, right }) => {
    const { isWide } = useLayout();
    const columnStyle = [styles.stack, isWide && styles.column];

    return (
        <View style={[styles.stack, isWide && styles.row]}>
            <View style={columnStyle}>{left}</View>
            <View style={columnStyle}>{right}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    stack: { gap: SPACING.md },
    row: { flexDirection: "row", alignItems: "flex-start" },
    column: { flex: 1 }
});

export default Columns;
