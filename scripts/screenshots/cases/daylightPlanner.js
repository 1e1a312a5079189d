import { LONGYEARBYEN, QUITO, REYKJAVIK, SYDNEY } from "../../../dev/samplePlaces";

const settings = { wakeTimes: ["07:00", "05:30", "09:15"] };

const createCase = (name, options) => ({
    name: `daylight-${name}`,
    url: "/plan?view=daylight",
    scenario: "sample",
    ...options
});

const scrollToSummer = (page) =>
    page
        .getByRole("img", { name: /^Summer solstice/ })
        .last()
        .scrollIntoViewIfNeeded();

const createPlaceCase = (place, now) =>
    createCase(place.id, {
        now,
        data: { places: [place], settings: { wakeTimes: ["07:00", "17:00"] } },
        prepare: scrollToSummer
    });

export default [
    createCase("default"),
    createCase("three-times", { data: { settings } }),
    createCase("solstices", { data: { settings }, prepare: scrollToSummer }),
    createPlaceCase(REYKJAVIK, "2027-06-21T12:00:00Z"),
    createPlaceCase(LONGYEARBYEN, "2027-12-15T12:00:00+01:00"),
    createPlaceCase(QUITO, "2027-04-14T12:00:00-05:00"),
    createPlaceCase(SYDNEY, "2027-06-10T18:00:00+10:00"),
    createCase("no-place", { scenario: "" }),
    createCase("tablet", { data: { settings }, device: "tablet" })
];
