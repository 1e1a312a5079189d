import { isSamePlace } from "@/domain/places/placeIdentity";

import { TROMSO } from "../../../dev/samplePlaces";

test("ignores the spelling of the name and the rounding of the coordinates", () => {
    const city = { ...TROMSO, name: "tromso", lat: 69.649, lng: 18.955 };

    expect(isSamePlace(TROMSO, city)).toBe(true);
});

test.each([{ name: "Home" }, { lat: 69.7 }, { lng: 19 }, { timeZone: "UTC" }])(
    "distinguishes a place that differs in %p",
    (changes) => {
        expect(isSamePlace(TROMSO, { ...TROMSO, ...changes })).toBe(false);
    }
);
