import {
    BERLIN,
    LONGYEARBYEN,
    QUITO,
    REYKJAVIK,
    SYDNEY
} from "../../../dev/samplePlaces";

const JUNE = "2027-06-21T12:00:00Z";
const DECEMBER = "2027-12-15T12:00:00Z";

const scrollToText = (text) => (page) =>
    page
        .getByText(text)
        .evaluate((element) => element.scrollIntoView({ block: "center" }));

const createPlaceCases = (place, now, suffix = "") => {
    const name = `year-${place.id}${suffix}`;
    const options = { url: "/year", scenario: "plus", now, data: { places: [place] } };

    return [
        { ...options, name: `${name}-top` },
        { ...options, name: `${name}-bottom`, prepare: scrollToText("Latest sunset") }
    ];
};

const createMonthCase = (place, month) => ({
    name: `month-${place.id}`,
    url: `/month?month=${month}`,
    scenario: "plus",
    data: { places: [place] }
});

export default [
    ...createPlaceCases(BERLIN),
    ...createPlaceCases(REYKJAVIK, JUNE),
    ...createPlaceCases(LONGYEARBYEN, JUNE, "-june"),
    ...createPlaceCases(LONGYEARBYEN, DECEMBER, "-december"),
    ...createPlaceCases(QUITO),
    ...createPlaceCases(SYDNEY),
    { name: "year-free", url: "/year", scenario: "sample" },
    { name: "year-locked", url: "/year?year=2030", scenario: "sample" },
    { name: "year-unsupported", url: "/year?year=1800", scenario: "plus" },
    { name: "year-no-place", url: "/year" },
    { name: "year-tablet", url: "/year", scenario: "sample", device: "tablet" },
    {
        name: "year-dashboard-card",
        scenario: "sample",
        prepare: scrollToText("Longest day")
    },
    createMonthCase(BERLIN, "2027-04"),
    createMonthCase(LONGYEARBYEN, "2027-02"),
    createMonthCase(SYDNEY, "2027-10"),
    { ...createMonthCase(REYKJAVIK, "2027-06"), prepare: scrollToText(/^16$/) },
    { name: "month-locked", url: "/month", scenario: "sample" }
];
