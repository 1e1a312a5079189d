import { createSelector } from "@reduxjs/toolkit";

import { DEFAULT_CARD_ORDER } from "@/domain/schemas/settingsSchema";

/** Returns every known card id once. A backup can lack an id or hold an unknown one. */
export const selectCardOrder = createSelector(
    [(state) => state.settings.cardOrder],
    (cardOrder) =>
        [...new Set([...cardOrder, ...DEFAULT_CARD_ORDER])].filter((cardId) =>
            DEFAULT_CARD_ORDER.includes(cardId)
        )
);

export const selectHiddenCardIds = (state) => state.settings.hiddenCards;

export const selectVisibleCardIds = createSelector(
    [selectCardOrder, selectHiddenCardIds],
    (cardOrder, hiddenCardIds) =>
        cardOrder.filter((cardId) => !hiddenCardIds.includes(cardId))
);
