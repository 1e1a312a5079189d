import { StyleSheet, View, useWindowDimensions } from "react-native";

import Columns from "@/components/layout/Columns";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";
import { groupCardRows } from "@/utils/groupCardRows";

import { CARD_DEFINITIONS } from "./cardDefinitions";

// Below this window width, each of two columns is as narrow as a small phone.
const MIN_WIDE_PAIRING_WIDTH = 820;

const CardGrid = ({ cardIds, place, date }) => {
    const { width } = useWindowDimensions();
    const { isWide, isNarrow, isLargeText } = useLayout();
    const isColumnNarrow = isWide ? width < MIN_WIDE_PAIRING_WIDTH : isNarrow;
    const canPairCards = !isColumnNarrow && !isLargeText;
    const rows = groupCardRows(
        cardIds,
        (cardId) => canPairCards && CARD_DEFINITIONS[cardId].isCompact
    );

    const renderCard = (cardId) => {
        const { Component } = CARD_DEFINITIONS[cardId];

        return (
            <View key={cardId} style={styles.cell}>
                <Component place={place} date={date} />
            </View>
        );
    };
    const rowElements = rows.map((row) => (
        <View key={row[0]} style={styles.row}>
            {row.map(renderCard)}
        </View>
    ));
    const leftRowCount = Math.floor(rows.length / 2);

    if (leftRowCount === 0) return rowElements;
    return (
        <Columns
            left={rowElements.slice(0, leftRowCount)}
            right={rowElements.slice(leftRowCount)}
        />
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.md },
    cell: { flex: 1 }
});

export default CardGrid;
