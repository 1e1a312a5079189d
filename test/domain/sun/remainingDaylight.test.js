import {
    calculateRemainingDaylight,
    calculateRemainingDaylightMin
} from "@/domain/sun/remainingDaylight";

import { BERLIN, LONGYEARBYEN, REYKJAVIK } from "../../../dev/samplePlaces";

test.each(["2027-12-21", "2027-12-22"])(
    "counts 8 h 54 min from 07:00 in Berlin on %s",
    (date) => {
        expect(calculateRemainingDaylightMin(BERLIN, date, "07:00")).toBe(8 * 60 + 54);
    }
);

test("counts the part after sunrise separately", () => {
    expect(calculateRemainingDaylight(BERLIN, "2027-12-21", "07:00").sunUpMin).toBe(
        7 * 60 + 39
    );
});

test("counts to a sunset after midnight", () => {
    expect(calculateRemainingDaylightMin(REYKJAVIK, "2027-06-21", "07:00")).toBe(
        17 * 60 + 4
    );
});

test("returns 0 for a wake time after sunset", () => {
    expect(calculateRemainingDaylightMin(BERLIN, "2027-12-21", "17:00")).toBe(0);
});

test("counts to local midnight during polar day", () => {
    expect(calculateRemainingDaylightMin(LONGYEARBYEN, "2027-06-21", "07:00")).toBe(
        17 * 60
    );
});

test("returns 0 during polar night", () => {
    expect(calculateRemainingDaylightMin(LONGYEARBYEN, "2027-12-21", "07:00")).toBe(0);
});
