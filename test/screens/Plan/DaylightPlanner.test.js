import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { BERLIN, LONGYEARBYEN, MELBOURNE, REYKJAVIK } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";
import { confirmTime, pressButton, pressControl } from "../../support/userActions";

const renderPlanner = ({ place = BERLIN, wakeTimes = ["07:00"], now } = {}) =>
    renderApp({
        url: "/plan?view=daylight",
        now,
        data: { places: [place], settings: { wakeTimes } }
    });

const listSummaries = (name) =>
    screen.getAllByRole("img", { name }).map((bar) => bar.props["aria-label"]);

const readWakeTimes = (database) => readUserData(database).settings.wakeTimes;

describe("the comparison", () => {
    test("covers today and both solstices", async () => {
        await renderPlanner();

        expect(listSummaries(/waking at/)).toEqual([
            "Today, waking at 07:00: 13 h 03 min",
            "Winter solstice, waking at 07:00: 8 h 54 min. Sun is up for 7 h 39 min of that",
            "Summer solstice, waking at 07:00: 14 h 33 min"
        ]);
    });

    test("lists wake times from the earliest", async () => {
        await renderPlanner({ wakeTimes: ["09:00", "07:00"] });

        expect(listSummaries(/^Today/)).toEqual([
            "Today, waking at 07:00: 13 h 03 min",
            "Today, waking at 09:00: 11 h 03 min"
        ]);
    });

    test("says that the sun has set before a late wake time", async () => {
        await renderPlanner({ wakeTimes: ["17:00"] });

        expect(screen.getByText("0 h, sun has set.")).toBeOnTheScreen();
    });

    test("counts to a sunset after midnight", async () => {
        await renderPlanner({ place: REYKJAVIK, now: "2027-06-21T12:00:00Z" });

        expect(listSummaries(/^Today/)).toEqual(["Today, waking at 07:00: 17 h 04 min"]);
    });

    test("explains polar night and polar day", async () => {
        await renderPlanner({ place: LONGYEARBYEN });

        expect(listSummaries(/solstice/)).toEqual([
            "Winter solstice, waking at 07:00: 0 h. Sun stays down",
            "Summer solstice, waking at 07:00: 17 h. Sun stays up · counted to midnight"
        ]);
    });

    test("has the winter solstice in June in the southern hemisphere", async () => {
        await renderPlanner({ place: MELBOURNE });

        const solsticeDates = screen.getAllByText(/^2\d (June|December)$/);

        expect(solsticeDates[0]).toHaveTextContent("22 June");
    });

    test("prompts for a place without one", async () => {
        await renderApp({ url: "/plan?view=daylight" });

        expect(screen.getByRole("heading", { name: "Add a place" })).toBeOnTheScreen();
    });
});

describe("wake times", () => {
    test.each([
        ["earlier", "Today, waking at 06:45: 13 h 18 min"],
        ["later", "Today, waking at 07:15: 12 h 48 min"]
    ])("step 15 minutes %s", async (direction, summary) => {
        await renderPlanner();

        await pressButton(`15 minutes ${direction} than 07:00`);

        expect(listSummaries(/^Today/)).toEqual([summary]);
    });

    test("are rounded to 15 minutes when added", async () => {
        const { database } = await renderPlanner();

        await pressButton("Compare another time");
        await confirmTime("08:20");

        expect(readWakeTimes(database)).toEqual(["07:00", "08:15"]);
    });

    test("can be replaced from the picker", async () => {
        const { database } = await renderPlanner({ wakeTimes: ["07:00", "08:00"] });

        await pressButton("Change 07:00");
        await confirmTime("14:00");

        expect(readWakeTimes(database)).toEqual(["14:00", "08:00"]);
    });

    test("reject a duplicate", async () => {
        const { database } = await renderPlanner();

        await pressButton("Compare another time");
        await confirmTime("07:00");

        expect(screen.getByText("07:00 is already in your list.")).toBeOnTheScreen();
        expect(readWakeTimes(database)).toEqual(["07:00"]);
    });

    test("can be removed", async () => {
        const { database } = await renderPlanner({ wakeTimes: ["07:00", "08:00"] });

        await pressButton("Remove 07:00");

        expect(readWakeTimes(database)).toEqual(["08:00"]);
    });

    test("keep at least one", async () => {
        await renderPlanner();

        expect(screen.queryByRole("button", { name: /^Remove/ })).toBeNull();
    });

    test("are limited to six", async () => {
        await renderPlanner({
            wakeTimes: ["05:00", "06:00", "07:00", "08:00", "09:00", "10:00"]
        });

        expect(screen.queryByRole("button", { name: "Compare another time" })).toBeNull();
    });

    test("drive the Dashboard card by the starred one", async () => {
        await renderPlanner({ wakeTimes: ["07:00", "09:00"] });

        await pressControl("radio", "Show 09:00 on the Dashboard");
        await pressControl("tab", "Dashboard");

        expect(screen.getByRole("button", { name: /Daylight left/ })).toHaveTextContent(
            /11 h 03 minafter waking at 09:00/
        );
    });

    test("stay unchanged after a failed write", async () => {
        const { rejectWrites } = await renderPlanner();
        rejectWrites();

        await pressButton("15 minutes later than 07:00");

        expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Change 07:00" })).toBeOnTheScreen();
    });
});
