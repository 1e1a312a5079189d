import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

/** Shares the width between buttons, and wraps them when their labels do not fit. */
const ButtonRow = ({ children }) => (
    <View style={styles.row}>
        {Children.map(
            children,
            (button) => button && <View style={styles.cell}>{button}</View>
        )}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    cell: { flexGrow: 1 }
});

export default ButtonRow;
