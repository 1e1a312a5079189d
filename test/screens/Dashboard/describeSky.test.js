import { describeSky } from "@/screens/Dashboard/describeSky";

import { BERLIN, LONGYEARBYEN, REYKJAVIK, TROMSO } from "../../../dev/samplePlaces";

const NORTH_POLE = { lat: 90, lng: 0, timeZone: "UTC" };

const getNote = (place, now) => describeSky(place, Date.parse(now), true).note;

test.each([
    ["05:35", "First light at 05:36"],
    ["05:36", "Blue hour until 05:50"],
    ["05:50", "Golden hour until 06:58"],
    ["06:58", "Golden hour from 19:17"],
    ["20:39", "First light at 05:33"]
])('at %s on an ordinary day, the note is "%s"', (clockTime, expectedNote) => {
    expect(getNote(BERLIN, `2027-04-14T${clockTime}+02:00`)).toBe(expectedNote);
});

test("follows a golden hour through solar midnight", () => {
    expect(getNote(REYKJAVIK, "2027-06-21T23:10Z")).toBe("Golden hour until 04:52");
});

test("names the next dawn when the sunrise is a day later", () => {
    expect(getNote(TROMSO, "2027-01-13T18:00+01:00")).toBe("First light at 09:01");
});

test("names the sunrise when golden hour lasts for more than 24 h", () => {
    expect(getNote(NORTH_POLE, "2027-03-17T12:00Z")).toBe("Sunrise on 18 March at 17:59");
});

test("names the end of polar night", () => {
    expect(getNote(LONGYEARBYEN, "2027-12-15T12:00+01:00")).toBe(
        "Sun stays down until 16 February"
    );
});
