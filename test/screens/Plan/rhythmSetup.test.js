import { act, fireEvent, screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { createSamplePlan } from "../../../dev/sampleData";
import { createDailyNights } from "../../support/createDailyNights";
import { renderApp } from "../../support/renderApp";
import {
    confirmDate,
    confirmTime,
    pressButton,
    pressControl
} from "../../support/userActions";

const TODAY = "2027-04-14";

const renderSetup = (data) => renderApp({ url: "/plan", isPlus: true, data });

describe("without Plus", () => {
    test.each(["/plan", "/plan?view=unknown"])("opens %s on Daylight", async (url) => {
        await renderApp({ url });

        expect(screen.getByRole("radio", { name: "Daylight" })).toBeChecked();
    });

    test("shows an example in place of the form", async () => {
        await renderApp({ url: "/plan" });

        await pressControl("radio", "Rhythm, needs Plus");

        expect(screen.getByText("For example")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Start plan" })).toBeNull();
    });

    test("opens Upgrade from the locked planner", async () => {
        const { getPathname } = await renderApp({ url: "/plan?view=rhythm" });

        await pressButton("See Sunwake Plus");

        expect(getPathname()).toBe("/upgrade");
    });

    test("leaves a stored plan unchanged past its end date", async () => {
        const plans = [createSamplePlan(TODAY, { startDate: "2027-03-01" })];

        const { database } = await renderApp({
            url: "/plan?view=rhythm",
            data: { plans }
        });

        expect(screen.getByText(/Your plan is kept/)).toBeOnTheScreen();
        expect(readUserData(database).plans).toEqual(plans);
    });
});

describe("setup", () => {
    test("prefills the wake time from the log, to 5 minutes", async () => {
        await renderSetup({ nights: createDailyNights(TODAY, ["08:10", "08:22"]) });

        expect(
            screen.getByRole("button", { name: "You wake at, 08:15, From your log" })
        ).toBeOnTheScreen();
    });

    test("previews the shift and its length", async () => {
        await renderSetup();

        expect(screen.getByText("1 h earlier, in 12 days")).toBeOnTheScreen();
    });

    test("updates the preview with the step size and the days per step", async () => {
        await renderSetup();

        await pressButton("Increase step size");
        await pressButton("Decrease days per step");

        expect(screen.getByText("1 h earlier, in 6 days")).toBeOnTheScreen();
    });

    test("stops the step size at 5 minutes", async () => {
        await renderSetup();

        await pressButton("Decrease step size");
        await pressButton("Decrease step size");

        expect(screen.getByRole("button", { name: "Decrease step size" })).toBeDisabled();
    });

    test("refuses equal times", async () => {
        await renderSetup();

        await pressButton("Target, 06:00");
        await confirmTime("07:00");

        expect(screen.getByRole("alert")).toHaveTextContent(
            /Choose a target that differs/
        );
        expect(screen.getByRole("button", { name: "Start plan" })).toBeDisabled();
    });

    test("counts down to a future start date", async () => {
        await renderSetup();
        await pressButton("Start date, Today");
        await confirmDate("2027-04-17");

        await pressButton("Start plan");

        expect(screen.getByText("Starts in 3 days · wake at")).toBeOnTheScreen();
    });

    test("shows no error after a double tap on Start", async () => {
        await renderSetup();
        const button = screen.getByRole("button", { name: "Start plan" });

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });

        expect(screen.queryByText(/could not be saved/)).toBeNull();
    });

    test("shows a message and keeps the input when the write fails", async () => {
        const { rejectWrites } = await renderSetup();
        await pressButton("Target, 06:00");
        await confirmTime("08:30");
        rejectWrites();

        await pressButton("Start plan");

        expect(screen.getByText(/Your plan could not be saved/)).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Target, 08:30" })).toBeOnTheScreen();
    });
});
