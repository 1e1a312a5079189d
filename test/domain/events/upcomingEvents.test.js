import {
    isClockChange,
    isMeteorologicalStart,
    listUpcomingEvents
} from "@/domain/events/upcomingEvents";

import { BERLIN, MELBOURNE, NEW_YORK, QUITO } from "../../../dev/samplePlaces";

const findEvent = (place, date, type) =>
    listUpcomingEvents(place, date).find((event) => event.type === type);

test("lists solstices, equinoxes and clock changes soonest first", () => {
    const events = listUpcomingEvents(BERLIN, "2027-04-14");

    expect(
        events.filter((event) => !isMeteorologicalStart(event)).map(({ key }) => key)
    ).toEqual([
        "juneSolstice:2027-06-21",
        "septemberEquinox:2027-09-23",
        "clockChange:2027-10-31",
        "decemberSolstice:2027-12-22",
        "marchEquinox:2028-03-20",
        "clockChange:2028-03-26"
    ]);
});

test("lists meteorological season starts", () => {
    const events = listUpcomingEvents(BERLIN, "2027-04-14").filter(isMeteorologicalStart);

    expect(events.map(({ season, date }) => [season, date])).toEqual([
        ["summer", "2027-06-01"],
        ["autumn", "2027-09-01"],
        ["winter", "2027-12-01"],
        ["spring", "2028-03-01"]
    ]);
});

test.each(["2027-03-28", "2027-06-21"])(
    "includes the event of %s on that date",
    (date) => {
        expect(listUpcomingEvents(BERLIN, date)[0].date).toBe(date);
    }
);

test("includes an event on day 400 and none on day 401", () => {
    expect(listUpcomingEvents(BERLIN, "2027-05-17").pop().date).toBe("2028-06-20");
    expect(listUpcomingEvents(BERLIN, "2027-05-16").pop().date).toBe("2028-06-01");
});

test("makes the June solstice the start of winter in Melbourne", () => {
    expect(findEvent(MELBOURNE, "2027-06-01", "juneSolstice").season).toBe("winter");
});

test("keeps one key for a solstice whose local date differs between places", () => {
    expect(findEvent(NEW_YORK, "2027-12-01", "decemberSolstice")).toMatchObject({
        date: "2027-12-21",
        key: findEvent(BERLIN, "2027-12-01", "decemberSolstice").key
    });
});

test("dates Lord Howe's 30-minute change in its own zone", () => {
    const place = { ...MELBOURNE, timeZone: "Australia/Lord_Howe" };

    expect(findEvent(place, "2027-01-15", "clockChange")).toMatchObject({
        date: "2027-04-04",
        shiftMin: -30
    });
});

test("lists no clock change for a zone with a constant offset", () => {
    expect(listUpcomingEvents(QUITO, "2027-01-15").filter(isClockChange)).toEqual([]);
});
