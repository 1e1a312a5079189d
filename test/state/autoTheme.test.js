import { selectPaletteName } from "@/state/selectors/themeSelectors";

import { BERLIN, LONGYEARBYEN } from "../../dev/samplePlaces";
import { createTestStore } from "../support/createTestStore";

test.each([
    ["2027-06-21T04:42:00+02:00", "dark"],
    ["2027-06-21T04:44:00+02:00", "light"],
    ["2027-06-21T21:32:00+02:00", "light"],
    ["2027-06-21T21:34:00+02:00", "dark"]
])("at %s in Berlin selects the %s palette", async (now, expected) => {
    const { store } = await createTestStore({ now, data: { places: [BERLIN] } });

    expect(selectPaletteName(store.getState())).toBe(expected);
});

test("follows the system without a place", async () => {
    const { store } = await createTestStore();

    expect(selectPaletteName(store.getState())).toBeNull();
});

test("follows the system during polar day", async () => {
    const { store } = await createTestStore({
        now: "2027-06-21T12:00:00Z",
        data: { places: [LONGYEARBYEN] }
    });

    expect(selectPaletteName(store.getState())).toBeNull();
});
