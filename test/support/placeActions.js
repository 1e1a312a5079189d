import { advanceTime, enterText } from "./userActions";

const SEARCH_DEBOUNCE_MS = 200;

/** Types query into the search field of Places and waits until the search starts. */
export const searchPlaces = async (query) => {
    await enterText("Search for a city", query);
    await advanceTime(SEARCH_DEBOUNCE_MS);
};

export const enterCoordinates = async (lat, lng) => {
    await enterText("Latitude", lat);
    await enterText("Longitude", lng);
};
