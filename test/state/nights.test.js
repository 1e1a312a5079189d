import { readUserData } from "@/database/queries";
import {
    addNights,
    deleteNight,
    restoreNight,
    saveNight,
    selectNights
} from "@/state/reducers/nightsReducer";
import { selectSuggestedNight } from "@/state/selectors/nightSelectors";

import { createNight } from "../../dev/sampleData";
import { createTestStore } from "../support/createTestStore";

const NIGHTS = ["2027-04-13", "2027-04-11", "2027-04-09"].map((date) =>
    createNight({ date, bedtime: "23:30", wakeTime: "07:00" })
);

const createStore = (options) =>
    createTestStore({ data: { nights: NIGHTS }, ...options });

const selectDays = (store) =>
    selectNights(store.getState()).map((night) => Number(night.date.slice(8)));

describe("nights", () => {
    test("inserts a saved night in date order", async () => {
        const { store } = await createStore();

        store.dispatch(saveNight({ date: "2027-04-12" }));

        expect(selectDays(store)).toEqual([13, 12, 11, 9]);
    });

    test("moves a night whose date changes", async () => {
        const { store } = await createStore();

        store.dispatch(saveNight({ id: NIGHTS[0].id, date: "2027-04-01" }));

        expect(selectDays(store)).toEqual([11, 9, 1]);
    });

    test("merges added nights in date order", async () => {
        const { store } = await createStore();

        store.dispatch(addNights([{ date: "2027-04-10" }, { date: "2027-04-14" }]));

        expect(selectDays(store)).toEqual([14, 13, 11, 10, 9]);
    });

    test("restores the identical row after a deletion", async () => {
        const { store, database } = await createStore();

        store.dispatch(deleteNight(NIGHTS[1].id));
        store.dispatch(restoreNight(NIGHTS[1]));

        expect(readUserData(database).nights).toContainEqual(NIGHTS[1]);
    });

    test("leaves the store unchanged when a write fails", async () => {
        const { store, rejectWrites } = await createStore();

        rejectWrites();

        expect(() => store.dispatch(saveNight({ date: "2027-04-12" }))).toThrow();
        expect(selectNights(store.getState())).toEqual(NIGHTS);
    });
});

describe("selectSuggestedNight", () => {
    test("suggests the usual times from the usual wake time on", async () => {
        const { store } = await createStore({ now: "2027-04-14T07:00:00+02:00" });

        expect(selectSuggestedNight(store.getState())).toMatchObject({
            date: "2027-04-14",
            bedtime: "2027-04-13T23:30:00+02:00",
            wakeTime: "2027-04-14T07:00:00+02:00"
        });
    });

    test("returns null while the usual wake time is in the future", async () => {
        const { store } = await createStore({ now: "2027-04-14T06:59:00+02:00" });

        expect(selectSuggestedNight(store.getState())).toBeNull();
    });

    test("returns null once today has an entry", async () => {
        const { store } = await createStore();

        store.dispatch(saveNight({ date: "2027-04-14" }));

        expect(selectSuggestedNight(store.getState())).toBeNull();
    });

    test("returns null when a clock change makes the usual duration invalid", async () => {
        const nights = ["2027-03-27", "2027-03-26", "2027-03-25"].map((date) =>
            createNight({ date, bedtime: "01:45", wakeTime: "03:15" })
        );
        const { store } = await createTestStore({
            now: "2027-03-28T09:00:00+02:00",
            data: { nights }
        });

        expect(selectSuggestedNight(store.getState())).toBeNull();
    });
});
