import { loadCityCatalog } from "@/domain/places/cityCatalog";
import { normalizeName } from "@/domain/places/searchText";
import { searchTimeZones } from "@/domain/places/timeZoneSearch";

const catalog = loadCityCatalog();

test("has about 50,000 cities", () => {
    expect(catalog.names.length).toBeGreaterThan(49_000);
});

test("has one element per city in every column", () => {
    const { searchNames, lats, lngs, populations, areaIndexes } = catalog;

    for (const column of [searchNames, lats, lngs, populations, areaIndexes]) {
        expect(column).toHaveLength(catalog.names.length);
    }
});

test("orders the cities by descending population", () => {
    const ascendingPairs = catalog.populations.filter(
        (population, index) => population < catalog.populations[index + 1]
    );

    expect(ascendingPairs).toEqual([]);
});

test("was generated with the current normalization", () => {
    const outdatedNames = catalog.names.filter(
        (name, index) =>
            !catalog.searchNames[index].startsWith(`|${normalizeName(name)}|`)
    );

    expect(outdatedNames).toEqual([]);
});

test("uses only zones from the zone list", () => {
    const zoneNames = new Set(searchTimeZones("").map(({ name }) => name));

    expect(catalog.areas.filter(({ timeZone }) => !zoneNames.has(timeZone))).toEqual([]);
});
