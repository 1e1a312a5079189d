import { combineReducers } from "@reduxjs/toolkit";

import clockReducer from "./clockReducer";
import entitlementReducer from "./entitlementReducer";
import nightsReducer from "./nightsReducer";
import placesReducer from "./placesReducer";
import plansReducer from "./plansReducer";
import remindersReducer from "./remindersReducer";
import settingsReducer from "./settingsReducer";

export default combineReducers({
    clock: clockReducer,
    entitlement: entitlementReducer,
    nights: nightsReducer,
    places: placesReducer,
    plans: plansReducer,
    reminders: remindersReducer,
    settings: settingsReducer
});
