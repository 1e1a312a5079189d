import { configureStore } from "@reduxjs/toolkit";

import { readEntitlement, readUserData } from "@/database/queries";
import { settingsSchema } from "@/domain/schemas/settingsSchema";

import rootReducer from "./reducers";
import { syncClock } from "./reducers/clockReducer";
import { entitlementChanged } from "./reducers/entitlementReducer";
import { userDataLoaded } from "./userDataLoaded";

/** Returns a store loaded from database. Thunks receive { database, ...services }. */
export const createAppStore = (database, services) => {
    const store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: { ...services, database } },
                // Both development checks would walk every night on every action.
                immutableCheck: false,
                serializableCheck: false
            })
    });
    const userData = readUserData(database);
    const settings =
        userData.settings ?? settingsSchema.parse({ hour24: services.isDeviceHour24() });
    const entitlement = readEntitlement(database);

    store.dispatch(syncClock());
    store.dispatch(userDataLoaded({ ...userData, settings }));
    if (entitlement) store.dispatch(entitlementChanged(entitlement));
    return store;
};
