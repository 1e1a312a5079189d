import { loadCityCatalog } from "@/domain/places/cityCatalog";
import { findTimeZoneMismatchMin } from "@/domain/places/timeZoneMismatch";
import { resolveTimeZoneName } from "@/domain/time/timeZoneAliases";

const JANUARY = Date.UTC(2027, 0, 15);
const JULY = Date.UTC(2027, 6, 15);

test("returns the difference for a longitude with the wrong sign", () => {
    const location = { lng: 75, timeZone: "America/New_York" };

    expect(findTimeZoneMismatchMin(location, JANUARY)).toBe(600);
});

test("accepts a difference of exactly 3.5 h", () => {
    expect(findTimeZoneMismatchMin({ lng: 52.5, timeZone: "UTC" }, JANUARY)).toBeNull();
});

test("reports a difference just over 3.5 h", () => {
    expect(findTimeZoneMismatchMin({ lng: 52.75, timeZone: "UTC" }, JANUARY)).toBe(211);
});

test.each([
    ["Pacific/Apia", -171.76],
    ["Pacific/Kiritimati", -157.43],
    ["America/Adak", 173.18]
])("accepts %s across the date line at longitude %p", (timeZone, lng) => {
    expect(findTimeZoneMismatchMin({ lng, timeZone }, JANUARY)).toBeNull();
});

test("measures a mismatch the shorter way round the clock", () => {
    expect(findTimeZoneMismatchMin({ lng: -120, timeZone: "Asia/Tokyo" }, JULY)).toBe(
        420
    );
});

test("accepts the zone of every catalog city in January", () => {
    const { names, lngs, areas, areaIndexes } = loadCityCatalog();
    const zones = areas.map(({ timeZone }) => resolveTimeZoneName(timeZone));

    const mismatchedNames = names.filter((_, index) =>
        findTimeZoneMismatchMin(
            { lng: lngs[index], timeZone: zones[areaIndexes[index]] },
            JANUARY
        )
    );

    expect(mismatchedNames).toEqual([]);
});
