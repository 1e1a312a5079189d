import { useEffect } from "react";
import { View, useWindowDimensions } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { SPACING } from "@/theme/metrics";
import { DEFAULT_MAX_FONT_SCALE } from "@/theme/typography";

import CardRow from "./CardRow";

const BASE_ROW_HEIGHT = 68;

/** onReorder(cardOrder) resolves to whether the order was saved. */
const CardList = ({ cardOrder, hiddenCardIds, onReorder, onVisibilityChange }) => {
    const { fontScale } = useWindowDimensions();
    const rowHeight =
        BASE_ROW_HEIGHT * Math.min(DEFAULT_MAX_FONT_SCALE, Math.max(1, fontScale));
    // The order on screen, which runs ahead of the stored order during a drag.
    const displayedOrder = useSharedValue(cardOrder);

    useEffect(() => {
        displayedOrder.set(cardOrder);
    }, [cardOrder, displayedOrder]);

    const handleReorder = async (newOrder) => {
        const isSaved = await onReorder(newOrder);

        if (!isSaved) displayedOrder.set(cardOrder);
    };

    return (
        <View style={{ height: cardOrder.length * (rowHeight + SPACING.sm) }}>
            {cardOrder.map((cardId) => (
                <CardRow
                    key={cardId}
                    cardId={cardId}
                    cardOrder={cardOrder}
                    displayedOrder={displayedOrder}
                    height={rowHeight}
                    isVisible={!hiddenCardIds.includes(cardId)}
                    onReorder={handleReorder}
                    onVisibilityChange={(isVisible) =>
                        onVisibilityChange(cardId, isVisible)
                    }
                />
            ))}
        </View>
    );
};

export default CardList;
