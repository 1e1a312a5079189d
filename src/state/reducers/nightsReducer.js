import { createSlice, nanoid, original } from "@reduxjs/toolkit";

import { deleteNightRow, insertNights, writeNight } from "@/database/queries";
import { nightSchema } from "@/domain/schemas/nightSchema";
import { compareNights } from "@/domain/sleep/nightOrder";

import { userDataLoaded } from "../userDataLoaded";

// Reducers read original(nights): iterating the draft would create a proxy per night. A
// save or deletion returns a frozen array, which Immer would otherwise walk to freeze.
const omitNight = (nights, id) => original(nights).filter((night) => night.id !== id);

const nightsSlice = createSlice({
    name: "nights",
    initialState: [],
    reducers: {
        nightSaved: (nights, { payload: night }) => {
            const updatedNights = omitNight(nights, night.id);
            const index = updatedNights.findIndex(
                (other) => compareNights(night, other) < 0
            );

            updatedNights.splice(index === -1 ? updatedNights.length : index, 0, night);
            return Object.freeze(updatedNights);
        },
        nightsAdded: (nights, { payload: newNights }) =>
            original(nights).concat(newNights).sort(compareNights),
        nightDeleted: (nights, { payload: id }) => Object.freeze(omitNight(nights, id))
    },
    extraReducers: (builder) =>
        builder.addCase(userDataLoaded, (_, { payload }) =>
            [...payload.nights].sort(compareNights)
        )
});

const { nightSaved, nightsAdded, nightDeleted } = nightsSlice.actions;

/** Returns every night, newest first. */
export const selectNights = (state) => state.nights;

/** Writes a complete night unchanged, as undo requires. */
export const restoreNight =
    (night) =>
    (dispatch, _, { database }) => {
        writeNight(database, night);
        dispatch(nightSaved(night));
    };

/** Creates a night, or replaces the one with fields.id. Returns the stored night. */
export const saveNight = (fields) => (dispatch) => {
    const night = nightSchema.parse({
        ...fields,
        id: fields.id ?? nanoid(),
        updatedAt: new Date().toISOString()
    });

    dispatch(restoreNight(night));
    return night;
};

/** Adds results of nightFieldsSchema in one transaction. */
export const addNights =
    (validatedFields) =>
    (dispatch, _, { database }) => {
        const updatedAt = new Date().toISOString();
        const nights = validatedFields.map((fields) => ({
            ...fields,
            id: nanoid(),
            updatedAt
        }));

        insertNights(database, nights);
        dispatch(nightsAdded(nights));
    };

export const deleteNight =
    (id) =>
    (dispatch, _, { database }) => {
        deleteNightRow(database, id);
        dispatch(nightDeleted(id));
    };

export default nightsSlice.reducer;
