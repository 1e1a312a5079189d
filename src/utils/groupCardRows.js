/** Returns rows of card ids in order; two adjacent ids share a row if both can. */
export const groupCardRows = (cardIds, canShareRow) => {
    const rows = [];

    for (const cardId of cardIds) {
        const lastRow = rows[rows.length - 1];

        if (lastRow?.length === 1 && canShareRow(lastRow[0]) && canShareRow(cardId))
            lastRow.push(cardId);
        else rows.push([cardId]);
    }
    return rows;
};
