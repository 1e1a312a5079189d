import { createSlice } from "@reduxjs/toolkit";

import { writeEntitlement } from "@/database/queries";
import { NO_ENTITLEMENT, isEntitlementActive } from "@/domain/entitlement/entitlement";

import { selectCurrentTime } from "./clockReducer";

const entitlementSlice = createSlice({
    name: "entitlement",
    initialState: { ...NO_ENTITLEMENT, lastCheckedAt: null },
    reducers: {
        entitlementChanged: (_, { payload }) => payload
    }
});

export const { entitlementChanged } = entitlementSlice.actions;

export const selectEntitlement = (state) => state.entitlement;

/** The gate of every paid feature. */
export const selectIsPlus = (state) =>
    isEntitlementActive(selectEntitlement(state), selectCurrentTime(state));

const cacheEntitlement =
    (storeAnswer) =>
    (dispatch, _, { database }) => {
        const entitlement = { ...storeAnswer, lastCheckedAt: new Date().toISOString() };

        // The row is only a cache: a failed write must not withhold what was paid for.
        dispatch(entitlementChanged(entitlement));
        writeEntitlement(database, entitlement);
    };

const applyTransactionResult = (storeAnswer) => (dispatch) => {
    try {
        dispatch(cacheEntitlement(storeAnswer));
    } catch {
        // The transaction itself succeeded. The next refresh retries and reports the write.
    }
};

export const refreshEntitlement =
    () =>
    async (dispatch, getState, { billing }) => {
        const entitlementAtRequest = selectEntitlement(getState());
        // An unreachable store is expected offline; the cached entitlement then applies.
        const storeAnswer = await billing.getEntitlement().catch(() => null);
        // A purchase or restore that finished meanwhile is newer than this answer.
        const isStale = selectEntitlement(getState()) !== entitlementAtRequest;

        if (storeAnswer && !isStale) dispatch(cacheEntitlement(storeAnswer));
    };

/** Resolves to "purchased", "cancelled", or "pending" while a payment awaits approval. */
export const purchaseProduct =
    (productId) =>
    async (dispatch, _, { billing }) => {
        const storeAnswer = await billing.purchase(productId);

        if (!storeAnswer) return "cancelled";
        if (!storeAnswer.plus) return "pending";

        dispatch(applyTransactionResult(storeAnswer));
        return "purchased";
    };

/** Resolves to "restored" or "nothingToRestore". */
export const restorePurchases =
    () =>
    async (dispatch, getState, { billing }) => {
        dispatch(applyTransactionResult(await billing.restore()));

        return selectIsPlus(getState()) ? "restored" : "nothingToRestore";
    };

export default entitlementSlice.reducer;
