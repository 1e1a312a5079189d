import * as fc from "fast-check";

import { searchCities } from "@/domain/places/citySearch";

test("returns the name, area, coordinates and zone of a city", () => {
    expect(searchCities("Lisbon")[0]).toEqual({
        name: "Lisbon",
        region: "Lisbon",
        country: "Portugal",
        lat: expect.closeTo(38.72, 1),
        lng: expect.closeTo(-9.13, 1),
        timeZone: "Europe/Lisbon"
    });
});

test.each([
    ["Tromso", "Tromsø"],
    ["Sao Paulo", "São Paulo"],
    ["  REYKJAVIK ", "Reykjavík"],
    ["lodz", "Łódź"],
    ["İstanbul", "Istanbul"],
    ["winston salem", "Winston-Salem"],
    ["st johns, canada", "St. John's"]
])("ignores the case, accents and punctuation of %p", (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
    ["München", "Munich"],
    ["Muenchen", "Munich"],
    ["Wien", "Vienna"],
    ["Kiev", "Kyiv"],
    ["Cologne", "Köln"],
    ["Bombay", "Mumbai"],
    ["New York", "New York City"],
    ["Saint Louis, US", "St. Louis"],
    ["Москва", "Moscow"],
    ["Тверь", "Tver"],
    ["東京", "Tokyo"],
    ["NYC", "New York City"]
])("finds %p under its other name %p", (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
    ["Longyearbyen", "Arctic/Longyearbyen"],
    ["Utqiagvik", "America/Anchorage"],
    ["McMurdo", "Antarctica/McMurdo"]
])("includes the small polar settlement %p", (query, expectedTimeZone) => {
    expect(searchCities(query)[0].timeZone).toBe(expectedTimeZone);
});

test.each([
    ["Springfield, Illinois", "Illinois"],
    ["Springfield Illinois", "Illinois"],
    ["Springfield, IL", "Illinois"],
    ["Portland, Maine, USA", "Maine"],
    ["Paris Texas", "Texas"],
    ["London, Canada", "Ontario"],
    ["Washington, D.C.", "District of Columbia"],
    ["Washington DC", "District of Columbia"],
    ["Kansas City MO", "Missouri"],
    ["Billings, MT, USA", "Montana"],
    ["Vancouver BC", "British Columbia"],
    ["Perth WA", "Western Australia"],
    ["Bremen Deutschland", "Bremen"],
    ["Newcastle New South Wales", "New South Wales"]
])("restricts %p to its region or country", (query, expectedRegion) => {
    expect(searchCities(query)[0].region).toBe(expectedRegion);
});

test.each([
    ["St. Petersburg", "Saint Petersburg"],
    ["Ft Worth", "Fort Worth"],
    ["Mt. Isa", "Mount Isa"],
    ["St Pölten", "Sankt Pölten"]
])("expands the abbreviation in %p or %p", (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
    ["Germany", "Berlin"],
    ["Norge", "Oslo"],
    ["New Zealand", "Auckland"],
    ["USA", "New York City"],
    ["Texas", "Houston"]
])("lists the largest city of %p first", (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
    ["NewYork", "New York City"],
    ["Riodejaneiro", "Rio de Janeiro"],
    ["Losangeles, Chile", "Los Ángeles"],
    ["San Fran cisco", "San Francisco"]
])("ignores the misplaced spaces of %p", (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
});

test.each([
    ["Berln", "Berlin"],
    ["Liverpoool", "Liverpool"],
    ["Philidelphia", "Philadelphia"],
    ["Amsterdma", "Amsterdam"]
])("corrects the one wrong letter of %p", (query, expectedName) => {
    expect(searchCities(query)[0].name).toBe(expectedName);
});

test("adds no corrections to a name that matches", () => {
    const names = searchCities("Homburg").map(({ name }) => name);

    expect(names).not.toContain("Hamburg");
});

test("ranks the larger of two cities with one name first", () => {
    expect(searchCities("Paris")[0].country).toBe("France");
});

test("ranks a whole name above a word of a larger city's name", () => {
    expect(searchCities("York")[0].name).toBe("York");
});

test("ranks a city's own name above another name of a larger city", () => {
    // Monaco is also the Italian name of Munich.
    expect(searchCities("Monaco")[0].country).toBe("Monaco");
});

test("ranks a large city first while its name is incomplete", () => {
    expect(searchCities("Ber")[0].name).toBe("Berlin");
});

test("matches a later word of a name", () => {
    expect(searchCities("Janeiro")[0].name).toBe("Rio de Janeiro");
});

test("limits a one-letter query to 20 results", () => {
    expect(searchCities("s")).toHaveLength(20);
});

test.each(["", "   ", ",", "|", ", Germany", "qwxz", "Lisbon, Japan"])(
    "returns no results for %p",
    (query) => {
        expect(searchCities(query)).toEqual([]);
    }
);

test("returns at most 20 results for any text", () => {
    fc.assert(
        fc.property(fc.string({ unit: "binary" }), (query) => {
            expect(searchCities(query).length).toBeLessThanOrEqual(20);
        }),
        { seed: 1, numRuns: 30 }
    );
});
