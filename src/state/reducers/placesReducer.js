import { createSelector, createSlice, nanoid } from "@reduxjs/toolkit";

import { deletePlaceRow, writePlace, writeSettings } from "@/database/queries";
import { isSamePlace } from "@/domain/places/placeIdentity";
import { placeSchema } from "@/domain/schemas/placeSchema";
import { getLocalDate } from "@/domain/time/localTime";

import { userDataLoaded } from "../userDataLoaded";
import { selectCurrentTime } from "./clockReducer";
import { selectSettings, settingsChanged, updateSettings } from "./settingsReducer";

const placesSlice = createSlice({
    name: "places",
    initialState: [],
    reducers: {
        placeAdded: (places, { payload: place }) => [...places, place],
        placeDeleted: (places, { payload: id }) =>
            places.filter((place) => place.id !== id)
    },
    extraReducers: (builder) =>
        builder.addCase(userDataLoaded, (_, { payload }) => payload.places)
});

const { placeAdded, placeDeleted } = placesSlice.actions;

export const selectPlaces = (state) => state.places;

export const selectSelectedPlace = (state) =>
    state.places.find((place) => place.id === state.settings.selectedPlaceId) ?? null;

/** Returns today's date at the selected place, which sun features use, or null. */
export const selectPlaceDate = createSelector(
    [selectSelectedPlace, selectCurrentTime],
    (place, timestamp) => place && getLocalDate(timestamp, place.timeZone)
);

export const choosePlace = (id) => updateSettings({ selectedPlaceId: id });

/** Saves { name, lat, lng, timeZone } unless it is saved already, and selects it. */
export const addPlace =
    (fields) =>
    (dispatch, getState, { database }) => {
        const place = placeSchema.parse({
            ...fields,
            id: nanoid(),
            createdAt: new Date().toISOString()
        });
        const savedPlace = selectPlaces(getState()).find((candidate) =>
            isSamePlace(candidate, place)
        );
        if (savedPlace) {
            dispatch(choosePlace(savedPlace.id));
            return;
        }

        const selection = { selectedPlaceId: place.id };

        database.transaction((transaction) => {
            writePlace(transaction, place);
            writeSettings(transaction, { ...selectSettings(getState()), ...selection });
        });
        dispatch(placeAdded(place));
        dispatch(settingsChanged(selection));
    };

/** Deleting the selected place selects the first remaining one, or none. */
export const deletePlace =
    (id) =>
    (dispatch, getState, { database }) => {
        const settings = selectSettings(getState());
        const fallbackPlace = selectPlaces(getState()).find((place) => place.id !== id);
        const selection =
            settings.selectedPlaceId === id
                ? { selectedPlaceId: fallbackPlace?.id ?? null }
                : {};

        database.transaction((transaction) => {
            deletePlaceRow(transaction, id);
            writeSettings(transaction, { ...settings, ...selection });
        });
        dispatch(settingsChanged(selection));
        dispatch(placeDeleted(id));
    };

export default placesSlice.reducer;
