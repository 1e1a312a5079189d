import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useLayout } from "@/hooks/useLayout";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";

const HEADER_WIDTH = 122;
const CELLS_WIDTH_24_HOUR = 164;
const CELLS_WIDTH_12_HOUR = 188;

/**
 * Puts children in equal columns beside `header`, or below it when the table is too narrow
 * for both. At large text each child has a line of its own.
 */
const TableRow = ({ header, footer, children }) => {
    const { isLargeText } = useLayout();
    const hour24 = useSelector(selectHour24);
    const cellsWidth = hour24 ? CELLS_WIDTH_24_HOUR : CELLS_WIDTH_12_HOUR;

    return (
        <View style={styles.row}>
            <View style={styles.columns}>
                <View style={[styles.header, isLargeText && styles.fullWidth]}>
                    {header}
                </View>
                <View style={[styles.cells, { flexBasis: cellsWidth }]}>
                    {Children.map(children, (cell) => (
                        <View style={isLargeText ? styles.fullWidth : styles.cell}>
                            {cell}
                        </View>
                    ))}
                </View>
            </View>
            {footer}
        </View>
    );
};

// Fixed flex bases keep the columns of all rows aligned and make all rows wrap together.
const styles = StyleSheet.create({
    row: { gap: 2, paddingVertical: 10 },
    columns: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "flex-start",
        rowGap: 2
    },
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        flexGrow: 1,
        flexBasis: HEADER_WIDTH,
        minWidth: 0
    },
    fullWidth: { flexBasis: "100%" },
    cell: { flex: 1 },
    cells: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: SPACING.xs,
        flexGrow: 8,
        minWidth: 0
    }
});

export default TableRow;
