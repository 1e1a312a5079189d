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

        writeEntitlement(database, entitlement);
        dispatch(entitlementChanged(entitlement));
    };

export const refreshEntitlement =
    () =>
    async (dispatch, _, { billing }) => {
        // An unreachable store is expected offline; the cached entitlement then applies.
        const storeAnswer = await billing.getEntitlement().catch(() => null);

        if (storeAnswer) dispatch(cacheEntitlement(storeAnswer));
    };

export default entitlementSlice.reducer;
