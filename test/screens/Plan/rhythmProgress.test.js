import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { createSamplePlan } from "../../../dev/sampleData";
import { createDailyNights } from "../../support/createDailyNights";
import { renderApp } from "../../support/renderApp";
import { layOutViews, pressButton, returnToForeground } from "../../support/userActions";

const TODAY = "2027-04-14";
const BEHIND_WAKE_TIMES = ["08:30", "08:30", "08:20"];
const FINISHED_FIELDS = { startDate: "2027-04-02" };

// Today is day 6 of a plan from 08:00 to 07:00 in 15 minutes every 3 days.
const renderPlan = (planFields, wakeTimes = []) =>
    renderApp({
        url: "/plan",
        isPlus: true,
        data: {
            plans: [createSamplePlan(TODAY, planFields)],
            nights: createDailyNights(TODAY, wakeTimes)
        }
    });

describe("a running plan", () => {
    test("shows tomorrow's target with its bedtime", async () => {
        await renderPlan({ startDate: "2027-04-06" });

        expect(
            screen.getByLabelText(
                "Step 4 of 5 · tomorrow, wake at 07:15. Bed by 23:35 keeps your usual 7 h 40 min"
            )
        ).toBeOnTheScreen();
    });

    test("labels 8 h as assumed without data", async () => {
        await renderPlan({ baselineDurationMin: null });

        expect(
            screen.getByText("Bed by 23:30 gives you an assumed 8 h")
        ).toBeOnTheScreen();
    });

    test("shows today's logged wake time", async () => {
        await renderPlan({}, ["07:34"]);

        expect(screen.getByText("You woke at 07:34")).toBeOnTheScreen();
    });

    test("summarizes the chart in words", async () => {
        await renderPlan({}, ["07:50", "07:34"]);
        await layOutViews();

        expect(
            screen.getByRole("img", {
                name: "Targets move from 08:00 on 8 April to 07:00 on 20 April. 2 wake times logged, the latest at 07:34."
            })
        ).toBeOnTheScreen();
    });

    test("marks the current step", async () => {
        await renderPlan();

        expect(
            screen.getByLabelText("14 – 16 April, 07:30, current step")
        ).toBeOnTheScreen();
    });

    test("collapses a long schedule until it is expanded", async () => {
        await renderPlan({ stepMin: 5 });
        expect(screen.queryByLabelText("29 Apr – 1 May, 07:25")).toBeNull();

        await pressButton("Show all 13 steps");

        expect(screen.getByLabelText("29 Apr – 1 May, 07:25")).toBeOnTheScreen();
    });
});

describe("restarting", () => {
    test("offers no prompt on target", async () => {
        await renderPlan({}, ["07:45", "07:45", "07:30"]);

        expect(screen.queryByText("Restart?")).toBeNull();
    });

    test("restarts from the prompt after 3 days behind", async () => {
        await renderPlan({}, BEHIND_WAKE_TIMES);

        await pressButton("Restart from 08:20");

        expect(screen.getByText("Today’s target 08:20")).toBeOnTheScreen();
    });

    test("hides the prompt on Not now", async () => {
        await renderPlan({}, BEHIND_WAKE_TIMES);

        await pressButton("Not now");

        expect(screen.queryByText("Restart?")).toBeNull();
    });

    test("completes a plan that is restarted at its target", async () => {
        await renderPlan({}, ["07:00"]);

        await pressButton("Restart");

        expect(screen.getByText("Target reached")).toBeOnTheScreen();
    });
});

describe("pausing and ending", () => {
    test("resumes on the step on which it was paused", async () => {
        await renderPlan();
        await pressButton("Pause");
        jest.setSystemTime(new Date("2027-05-01T12:00:00+02:00"));
        await returnToForeground();

        await pressButton("Resume");

        expect(screen.getByLabelText("1 – 3 May, 07:30, current step")).toBeOnTheScreen();
    });

    test("shows a message and keeps running when pausing fails", async () => {
        const { rejectWrites } = await renderPlan();
        rejectWrites();

        await pressButton("Pause");

        expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
        expect(screen.getByText("Today’s target 07:30")).toBeOnTheScreen();
    });

    test("returns to the setup form after End", async () => {
        await renderPlan();

        await pressButton("End plan");

        expect(screen.getByRole("button", { name: "Start plan" })).toBeOnTheScreen();
    });

    test.each(["Restart", "End plan"])(
        "keeps the plan when %s is cancelled",
        async (name) => {
            const { services, database } = await renderPlan();
            services.dialogs.requestConfirmation.mockResolvedValue(false);

            await pressButton(name);

            expect(readUserData(database).plans).toEqual([createSamplePlan(TODAY)]);
        }
    );
});

describe("a completed plan", () => {
    test("is stored as completed on its end date", async () => {
        const { database } = await renderPlan(FINISHED_FIELDS);

        expect(readUserData(database).plans[0].state).toBe("completed");
    });

    test("says Target reached when the log agrees", async () => {
        await renderPlan(FINISHED_FIELDS, ["07:05"]);

        expect(screen.getByText("Target reached")).toBeOnTheScreen();
    });

    test("says Schedule finished when the log disagrees", async () => {
        await renderPlan(FINISHED_FIELDS, ["07:45"]);

        expect(screen.getByText("Schedule finished")).toBeOnTheScreen();
    });

    test("restarts from Schedule finished", async () => {
        await renderPlan(FINISHED_FIELDS, ["07:45"]);

        await pressButton("Restart");

        expect(screen.getByText("Today’s target 07:45")).toBeOnTheScreen();
    });

    test("is followed by a new plan", async () => {
        await renderPlan(FINISHED_FIELDS, ["07:05"]);

        await pressButton("New plan");
        await pressButton("Start plan");

        expect(screen.getByText("Today’s target 07:05")).toBeOnTheScreen();
    });
});
