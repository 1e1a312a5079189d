import * as fc from "fast-check";

import { SEASON_NAMES, findSeason } from "@/domain/seasons/seasons";
import { addDays } from "@/domain/time/calendarDate";

import { APIA, BERLIN, MELBOURNE, NEW_YORK } from "../../../dev/samplePlaces";

test("bounds an astronomical season by its equinox and solstice", () => {
    expect(findSeason(BERLIN, "2027-04-14", "astronomical")).toEqual({
        name: "spring",
        startDate: "2027-03-20",
        endDate: "2027-06-21",
        progress: 25 / 93,
        remainingDayCount: 68,
        nextName: "summer",
        nextStartDate: "2027-06-21"
    });
});

test("bounds a meteorological season by whole months", () => {
    expect(findSeason(BERLIN, "2027-04-14", "meteorological")).toMatchObject({
        name: "spring",
        startDate: "2027-03-01",
        endDate: "2027-05-31",
        nextStartDate: "2027-06-01"
    });
});

test("ends meteorological winter on 29 February in a leap year", () => {
    expect(findSeason(BERLIN, "2027-12-31", "meteorological").endDate).toBe("2028-02-29");
});

test("starts January's season in the previous year", () => {
    expect(findSeason(BERLIN, "2027-01-01", "astronomical").startDate).toBe("2026-12-21");
});

test("starts a season with zero progress on its first date", () => {
    expect(findSeason(BERLIN, "2027-06-21", "astronomical")).toMatchObject({
        name: "summer",
        progress: 0
    });
});

test.each(["astronomical", "meteorological"])(
    "mirrors %s seasons in the southern hemisphere",
    (seasonMode) => {
        expect(findSeason(MELBOURNE, "2027-07-01", seasonMode).name).toBe("winter");
    }
);

test("dates a season's start in the place's zone", () => {
    expect(findSeason(NEW_YORK, "2027-12-25", "astronomical").startDate).toBe(
        "2027-12-21"
    );
    expect(findSeason(BERLIN, "2027-12-25", "astronomical").startDate).toBe("2027-12-22");
});

describe("for any date, place and mode", () => {
    const assertForAnySeason = (assertSeason) =>
        fc.assert(
            fc.property(
                fc.constantFrom(BERLIN, MELBOURNE, NEW_YORK, APIA),
                fc
                    .integer({ min: 0, max: 3650 })
                    .map((days) => addDays("2025-01-01", days)),
                fc.constantFrom("astronomical", "meteorological"),
                (place, date, mode) => assertSeason(findSeason(place, date, mode))
            ),
            { seed: 1 }
        );

    test("progress is in [0, 1)", () => {
        assertForAnySeason(({ progress }) => {
            expect(progress).toBeGreaterThanOrEqual(0);
            expect(progress).toBeLessThan(1);
        });
    });

    test("seasons follow in cyclic order", () => {
        assertForAnySeason(({ name, nextName }) => {
            expect(nextName).toBe(SEASON_NAMES[(SEASON_NAMES.indexOf(name) + 1) % 4]);
        });
    });
});
