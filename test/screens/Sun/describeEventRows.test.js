import { calculateSunDay } from "@/domain/sun/sunDay";
import { describeEventRows } from "@/screens/Sun/table/describeEventRows";

import { APIA, BERLIN, LONGYEARBYEN, REYKJAVIK, TROMSO } from "../../../dev/samplePlaces";

const SOUTH_POLE = { name: "South Pole", lat: -90, lng: 0, timeZone: "UTC" };

/** Returns the texts of a row in reading order. */
const listRowTexts = (place, date, title, hour24 = true) => {
    const context = { date, timeZone: place.timeZone, hour24 };
    const { cells, note } = describeEventRows(calculateSunDay(place, date), context).find(
        (row) => row.title === title
    );

    return [...cells.flatMap((cell) => [cell.text, cell.dayOffset]), note].filter(
        Boolean
    );
};

test.each([
    ["Sunrise, sunset", ["06:12", "20:03"]],
    ["Golden hour", ["05:50–06:58", "19:17–20:25"]],
    ["Blue hour", ["05:36–05:50", "20:25–20:39"]],
    ["Civil", ["05:36–06:12", "20:03–20:39"]],
    ["Nautical", ["04:51–05:36", "20:39–21:24"]],
    ["Astronomical", ["04:00–04:51", "21:24–22:16"]]
])("an ordinary day has a morning and an evening in the %s row", (title, texts) => {
    expect(listRowTexts(BERLIN, "2027-04-14", title)).toEqual(texts);
});

test("an interval within one half of the day has one AM or PM", () => {
    expect(listRowTexts(BERLIN, "2027-04-14", "Golden hour", false)).toEqual([
        "5:50–6:58 AM",
        "7:17–8:25 PM"
    ]);
});

test("an interval across midnight has both periods and marks its end", () => {
    expect(listRowTexts(REYKJAVIK, "2027-05-25", "Golden hour", false).slice(1)).toEqual([
        expect.stringMatching(/^9:\d\d PM–12:\d\d AM$/),
        "ends +1 day"
    ]);
});

test("a twilight through solar midnight says that there is no full darkness", () => {
    expect(listRowTexts(BERLIN, "2027-06-21", "Astronomical")).toEqual([
        "until 02:29",
        "from 23:47",
        "Sun stays up · no full darkness"
    ]);
});

test("a golden hour through solar midnight is open at both ends", () => {
    expect(listRowTexts(REYKJAVIK, "2027-06-21", "Golden hour")).toEqual([
        "until 04:52",
        "from 22:07",
        "Lasts through the night"
    ]);
});

test("a golden hour through solar noon has one start and one end", () => {
    expect(listRowTexts(TROMSO, "2027-11-30", "Golden hour")).toEqual([
        "from 09:27",
        "until 13:38",
        "Lasts through midday"
    ]);
});

test("a band below the sun's lowest point is absent", () => {
    expect(listRowTexts(REYKJAVIK, "2027-06-21", "Blue hour")).toEqual([
        "Sun stays up · no blue hour"
    ]);
});

test("a band above the sun's highest point is absent", () => {
    expect(listRowTexts(LONGYEARBYEN, "2027-12-21", "Civil")).toEqual([
        "Sun stays down · no civil twilight"
    ]);
});

test("a band that the sun never leaves lasts all day", () => {
    expect(listRowTexts(SOUTH_POLE, "2027-03-15", "Golden hour")).toEqual(["All day"]);
});

test("a day can have a sunrise and no sunset", () => {
    expect(listRowTexts(TROMSO, "2027-05-18", "Sunrise, sunset")).toEqual([
        "01:01",
        "Sun stays up"
    ]);
});

test("a day without a sunset has no evening twilight", () => {
    expect(listRowTexts(TROMSO, "2027-05-18", "Civil")).toEqual([
        "until 01:01",
        "Sun stays up",
        "Lasts through the night"
    ]);
});

test("a civil twilight after a sunset does not say that the sun stays up", () => {
    expect(listRowTexts(REYKJAVIK, "2027-06-21", "Civil")).toEqual([
        "until 02:55",
        "from 00:04",
        "+1 day",
        "Lasts through the night"
    ]);
});

test("polar night has neither sunrise nor sunset", () => {
    expect(listRowTexts(TROMSO, "2027-11-30", "Sunrise, sunset")).toEqual([
        "Sun stays down",
        "Sun stays down"
    ]);
});

test("events beside the date line have no day offset", () => {
    expect(listRowTexts(APIA, "2027-10-15", "Sunrise, sunset")).toEqual([
        "06:01",
        "18:25"
    ]);
});
