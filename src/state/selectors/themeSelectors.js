import { SUNRISE_ALTITUDE_DEG } from "@/domain/sun/lightPhases";
import { calculateSolarPosition } from "@/domain/sun/solarPosition";
import { PALETTES, isPaidTheme } from "@/theme/palettes";

import { selectCurrentTime } from "../reducers/clockReducer";
import { selectIsPlus } from "../reducers/entitlementReducer";
import { selectSelectedPlace } from "../reducers/placesReducer";
import { selectSettings } from "../reducers/settingsReducer";
import { selectTodaySunDay } from "./sunSelectors";

/** Returns null without a place and during polar day or polar night. */
const selectDaylightPaletteName = (state) => {
    if (selectTodaySunDay(state)?.polar !== "none") return null;

    const place = selectSelectedPlace(state);
    const { altitude } = calculateSolarPosition(place, selectCurrentTime(state));
    return altitude >= SUNRISE_ALTITUDE_DEG ? "light" : "dark";
};

/** Returns the name of the palette to show, or null to follow the system. */
export const selectPaletteName = (state) => {
    const { theme } = selectSettings(state);

    if (theme === "auto") return selectDaylightPaletteName(state);
    if (isPaidTheme(theme) && !selectIsPlus(state)) {
        return PALETTES[theme].isDark ? "dark" : "light";
    }
    return theme;
};
