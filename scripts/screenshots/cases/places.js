import { BERLIN, NEW_YORK, SYDNEY, TROMSO } from "../../../dev/samplePlaces";

const LONG_NAME = "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch 2";

const searchUntilText = (query, expectedText) => async (page) => {
    await page.getByRole("textbox").last().fill(query);
    await page.getByText(expectedText).first().waitFor();
};

const fillForm = async (page, valuesByLabel) => {
    for (const [name, text] of Object.entries(valuesByLabel)) {
        await page.getByRole("textbox", { name }).fill(text);
    }
};

const openZoneList = (page) => page.getByRole("button", { name: /^Time zone/ }).click();

export default [
    { name: "first-run" },
    { name: "places-empty", url: "/places" },
    {
        name: "places-saved",
        url: "/places",
        data: { places: [BERLIN, NEW_YORK, SYDNEY, TROMSO] }
    },
    {
        name: "places-long-name",
        url: "/places",
        now: "2027-06-21T12:00:00+02:00",
        data: { places: [{ ...BERLIN, name: LONG_NAME }, TROMSO] }
    },
    {
        name: "places-results",
        url: "/places",
        prepare: searchUntilText("San", "Santiago")
    },
    {
        name: "places-no-match",
        url: "/places",
        prepare: searchUntilText("Qwxz", "No places found")
    },
    {
        name: "places-slow",
        url: "/places",
        scenario: "slowSearch",
        prepare: searchUntilText("Berlin", "Cancel")
    },
    {
        name: "places-offline",
        url: "/places",
        scenario: "offline",
        prepare: searchUntilText("Berlin", "No connection")
    },
    { name: "coordinates-suggestions", url: "/places/coordinates?name=Lis" },
    {
        name: "coordinates-valid",
        url: "/places/coordinates",
        prepare: (page) =>
            fillForm(page, { Name: "Cabin", Latitude: "61,64", Longitude: "8,31" })
    },
    {
        name: "coordinates-warning",
        url: "/places/coordinates",
        prepare: (page) =>
            fillForm(page, { Name: "Bondi", Latitude: "33.89 S", Longitude: "151.27" })
    },
    {
        name: "coordinates-errors",
        url: "/places/coordinates",
        prepare: async (page) => {
            await fillForm(page, { Latitude: "95" });
            await page.getByRole("button", { name: "Save place" }).click();
        }
    },
    { name: "coordinates-zones", url: "/places/coordinates", prepare: openZoneList },
    {
        name: "coordinates-zones-no-match",
        url: "/places/coordinates",
        prepare: async (page) => {
            await openZoneList(page);
            await searchUntilText("Qwxz", "No time zones found")(page);
        }
    }
];
