import { createAppStore } from "@/state/createAppStore";
import { saveNight } from "@/state/reducers/nightsReducer";
import { addPlace } from "@/state/reducers/placesReducer";
import { selectHour24, updateSettings } from "@/state/reducers/settingsReducer";

import { BERLIN } from "../../dev/samplePlaces";
import { createTestStore } from "../support/createTestStore";

test("takes the default clock format from the device", async () => {
    const { store } = await createTestStore({
        services: { isDeviceHour24: () => false }
    });

    expect(selectHour24(store.getState())).toBe(false);
});

test("loads the same state after a relaunch", async () => {
    const { store, database, services } = await createTestStore();
    store.dispatch(addPlace(BERLIN));
    store.dispatch(
        saveNight({
            date: "2027-04-14",
            awakenings: 0,
            note: "'); DROP TABLE nights; --"
        })
    );
    store.dispatch(updateSettings({ theme: "dark", wakeTimes: ["06:15", "09:00"] }));

    const relaunchedStore = createAppStore(database, services);

    expect(relaunchedStore.getState()).toEqual(store.getState());
});

test("leaves the store unchanged when a write fails", async () => {
    const { store, rejectWrites } = await createTestStore();
    const stateBeforeWrite = store.getState();
    rejectWrites();

    expect(() => store.dispatch(updateSettings({ theme: "dark" }))).toThrow(/readonly/);
    expect(store.getState()).toBe(stateBeforeWrite);
});
