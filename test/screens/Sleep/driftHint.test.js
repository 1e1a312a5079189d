import { screen } from "@testing-library/react-native";

import { readUserData } from "@/database/queries";

import { createSamplePlan } from "../../../dev/sampleData";
import { createTwoWeeks } from "../../support/createDailyNights";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl, returnToForeground } from "../../support/userActions";

const TODAY = "2027-04-14";
const HINT_TITLE = "You have been waking 1 h earlier";

const renderDrift = (data) =>
    renderApp({
        url: "/sleep?view=stats",
        data: { nights: createTwoWeeks(TODAY, "08:00", "07:00"), ...data }
    });

const moveToNextDay = () => {
    jest.setSystemTime(new Date("2027-04-15T09:00:00+02:00"));
    return returnToForeground();
};

test("describes the drift with both wake times", async () => {
    await renderDrift();

    expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();
    expect(
        screen.getByText("Around 07:00 on your last 7 nights, and 08:00 on the 7 before.")
    ).toBeOnTheScreen();
});

test("stays for the rest of the day", async () => {
    await renderDrift();

    await pressControl("radio", "Log");
    await pressControl("radio", "Stats");

    expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();
});

test("is hidden on the next day", async () => {
    await renderDrift();

    await moveToNextDay();

    expect(screen.queryByText(HINT_TITLE)).toBeNull();
});

test("is hidden once dismissed", async () => {
    await renderDrift();

    await pressButton("Dismiss hint");

    expect(screen.queryByText(HINT_TITLE)).toBeNull();
});

test("returns 7 days after a dismissed hint", async () => {
    await renderDrift({
        settings: { driftHintShownDate: "2027-04-07", isDriftHintDismissed: true }
    });

    expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();
});

test("is not recorded as shown while another tab has focus", async () => {
    const { database } = await renderDrift({
        settings: { driftHintShownDate: "2027-04-08" }
    });
    await pressControl("tab", "Plan");

    await moveToNextDay();

    expect(readUserData(database).settings.driftHintShownDate).toBe("2027-04-08");
});

test("is hidden for a shift in the direction of the active plan", async () => {
    await renderDrift({ plans: [createSamplePlan(TODAY)] });

    expect(screen.queryByText(HINT_TITLE)).toBeNull();
});
