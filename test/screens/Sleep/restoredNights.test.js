import { screen } from "@testing-library/react-native";

import { createNight } from "../../../dev/sampleData";
import { BERLIN } from "../../../dev/samplePlaces";
import { createDailyNights } from "../../support/createDailyNights";
import { renderApp } from "../../support/renderApp";

const OTHER_NIGHTS = createDailyNights("2027-04-13", ["06:00", "06:00", "06:00"]);

// Values that the editor does not write, but that a backup can hold.
describe.each([
    ["a future date", { date: "2099-12-31", wakeTime: "2099-12-31T07:15:00+01:00" }],
    [
        "seconds, a Z offset and no zone",
        {
            bedtime: "2027-04-13T21:00:30.123456Z",
            wakeTime: "2027-04-14T07:15:41Z",
            timeZone: null
        }
    ],
    [
        "times on another date",
        { bedtime: "2027-04-14T23:00:00+02:00", wakeTime: "2027-04-15T07:15:00+02:00" }
    ]
])("a night with %s", (_description, fields) => {
    const night = { ...createNight({ date: "2027-04-14" }), ...fields };

    test.each([
        ["the log", "/sleep", /07:15/],
        [
            "the statistics",
            "/sleep?view=stats",
            /^You woke \d+ min before sunrise$|^You woke \d+ min after sunrise$/
        ],
        ["the editor", `/night?id=${night.id}`, "07:15"]
    ])("renders in %s", async (_, url, expectedText) => {
        await renderApp({
            url,
            data: { places: [BERLIN], nights: [night, ...OTHER_NIGHTS] }
        });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});
