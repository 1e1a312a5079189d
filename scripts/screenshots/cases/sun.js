import {
    BERLIN,
    LONGYEARBYEN,
    QUITO,
    REYKJAVIK,
    SYDNEY,
    TROMSO
} from "../../../dev/samplePlaces";

const createCase = (name, now, place, options) => ({
    name: `sun-${name}`,
    url: "/sun",
    scenario: "plus",
    now,
    data: place && { places: [place] },
    ...options
});

const scrollToLinks = (page) =>
    page
        .getByRole("button", { name: "Season compass" })
        .evaluate((element) => element.scrollIntoView(false));

const scrollToHorizonNote = (page) =>
    page.getByText(/free horizon/).evaluate((element) => element.scrollIntoView(false));

const GOLDEN_HOUR = "2027-04-14T19:24:00+02:00";
const MORNING = "2027-04-14T11:20:00+02:00";

export default [
    createCase("berlin", GOLDEN_HOUR, null, { data: { settings: { theme: "dark" } } }),
    createCase("berlin-free", MORNING, null, { scenario: "sample" }),
    createCase("berlin-compass", MORNING, null, { prepare: scrollToLinks }),
    createCase("berlin-table", MORNING, null, {
        url: "/sun?date=2027-06-21",
        prepare: scrollToHorizonNote
    }),
    createCase("berlin-june", MORNING, null, { url: "/sun?date=2027-06-21" }),
    createCase("locked-date", MORNING, null, {
        scenario: "sample",
        url: "/sun?date=2027-06-21"
    }),
    createCase("reykjavik", "2027-06-21T23:10:00Z", REYKJAVIK),
    createCase("longyearbyen-june", "2027-06-21T23:10:00+02:00", LONGYEARBYEN),
    createCase("longyearbyen-june-compass", "2027-06-21T23:10:00+02:00", LONGYEARBYEN, {
        prepare: scrollToLinks
    }),
    createCase("longyearbyen-december", "2027-12-15T12:10:00+01:00", LONGYEARBYEN, {
        colorScheme: "dark"
    }),
    createCase("tromso-may", "2027-05-18T22:30:00+02:00", TROMSO),
    createCase("tromso-november", "2027-11-30T11:30:00+01:00", TROMSO),
    createCase("quito", "2027-04-14T07:00:00-05:00", QUITO),
    createCase("sydney", "2027-06-10T17:15:00+10:00", SYDNEY),
    createCase("long-name", MORNING, {
        ...BERLIN,
        name: "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch 2"
    }),
    createCase("no-place", MORNING, null, { scenario: "" }),
    createCase("tablet", GOLDEN_HOUR, null, { device: "tablet" })
];
