import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

/** Puts two ClockTimeCards side by side, or one above the other at a large text size. */
const ClockTimeRow = ({ children }) => {
    const { isLargeText } = useLayout();

    return <View style={[styles.stack, !isLargeText && styles.row]}>{children}</View>;
};

const styles = StyleSheet.create({
    stack: { gap: SPACING.md },
    row: { flexDirection: "row" }
});

export default ClockTimeRow;
