import { screen } from "@testing-library/react-native";

import { NO_ENTITLEMENT } from "@/domain/entitlement/entitlement";

import { createNight } from "../../../dev/sampleData";
import { BERLIN } from "../../../dev/samplePlaces";
import { createDailyNights } from "../../support/createDailyNights";
import { renderApp } from "../../support/renderApp";
import {
    layOutViews,
    pressButton,
    pressControl,
    returnToForeground
} from "../../support/userActions";

const TODAY = "2027-04-14";
const RECENT_NIGHTS = createDailyNights(TODAY, ["06:00", "07:00", "08:00"], {
    bedtime: "23:30",
    quality: 4
});
const WEEKEND_NIGHTS = createDailyNights("2027-04-11", ["08:30"], { bedtime: "00:30" });
const MARCH_NIGHTS = createDailyNights("2027-03-20", ["09:00", "09:00", "09:00"]);

const renderStats = ({
    nights = RECENT_NIGHTS,
    places = [BERLIN],
    settings,
    ...options
} = {}) =>
    renderApp({
        url: "/sleep?view=stats",
        data: { nights, places, settings },
        ...options
    });

describe("figures", () => {
    test("asks for 3 nights below that count", async () => {
        await renderStats({ nights: RECENT_NIGHTS.slice(1) });

        expect(screen.getByText("Log at least 3 nights to see stats.")).toBeOnTheScreen();
    });

    test("shows the average duration, bedtime and wake time", async () => {
        await renderStats({
            nights: createDailyNights(TODAY, ["06:00", "06:30", "08:30"], {
                bedtime: "23:30"
            })
        });

        expect(screen.getByText("7 h 30 min")).toBeOnTheScreen();
        expect(screen.getByText("23:30")).toBeOnTheScreen();
        expect(screen.getByText("07:00")).toBeOnTheScreen();
    });

    test("follows the 12-hour setting", async () => {
        await renderStats({ settings: { hour24: false } });

        expect(screen.getByText("11:30 PM")).toBeOnTheScreen();
    });

    test("shows the regularity score with its explanation", async () => {
        await renderStats();

        expect(
            screen.getByRole("img", { name: "Regularity 59 of 100" })
        ).toBeOnTheScreen();
        expect(screen.getByText(/wake time varies by about 49 min/)).toBeOnTheScreen();
    });

    test("explains a missing regularity score", async () => {
        await renderStats({
            nights: createDailyNights(TODAY, [null, null, null], { bedtime: "23:00" })
        });

        expect(
            screen.getByText("Regularity needs 3 nights with a wake time.")
        ).toBeOnTheScreen();
    });

    test("shows the average quality", async () => {
        await renderStats();

        expect(screen.getByText("4.0")).toBeOnTheScreen();
    });

    test("compares weekends with weekdays", async () => {
        await renderStats({ nights: [...RECENT_NIGHTS, ...WEEKEND_NIGHTS] });

        expect(
            screen.getByText("You woke 1 h 30 min later on weekends.")
        ).toBeOnTheScreen();
    });

    test("compares waking with sunrise", async () => {
        await renderStats({
            now: "2027-06-22T12:00:00+02:00",
            nights: createDailyNights("2027-06-22", ["07:00", "07:00", "07:00"])
        });

        expect(screen.getByText("You woke 2 h 17 min after sunrise")).toBeOnTheScreen();
    });
});

describe("periods", () => {
    const nights = [...RECENT_NIGHTS, ...MARCH_NIGHTS];

    test("keeps 7 days for a free user who closes Upgrade", async () => {
        await renderStats({ nights });

        await pressControl("radio", "30 days, needs Plus");
        await pressButton("Close");

        expect(screen.getByRole("radio", { name: "7 days" })).toBeChecked();
    });

    test("includes older nights in 30 days with Plus", async () => {
        await renderStats({ nights, isPlus: true });

        await pressControl("radio", "30 days");

        expect(screen.getByText("08:00")).toBeOnTheScreen();
    });

    test("falls back to 7 days when Plus lapses", async () => {
        const { services } = await renderStats({ nights, isPlus: true });
        await pressControl("radio", "90 days");

        services.billing.getEntitlement = async () => NO_ENTITLEMENT;
        await returnToForeground();

        expect(screen.getByRole("radio", { name: "7 days" })).toBeChecked();
    });
});

describe("timeline", () => {
    test("names the place of its light", async () => {
        await renderStats();

        expect(screen.getByText("Daylight in Berlin.")).toBeOnTheScreen();
    });

    test("offers Places without a place", async () => {
        const { getPathname } = await renderStats({ places: [] });

        await pressButton("Add a place for daylight");

        expect(getPathname()).toBe("/places");
    });

    test("opens a tapped night", async () => {
        await renderStats();

        await pressButton("Tuesday 13 April, 23:30 – 07:00");

        expect(
            screen.getByRole("button", { name: "Wake time, 07:00, Tuesday" })
        ).toBeOnTheScreen();
    });

    test("opens a second sleep of a date", async () => {
        const nap = createNight({ date: TODAY, bedtime: "09:30", wakeTime: "11:00" });
        await renderStats({ nights: [nap, ...RECENT_NIGHTS] });

        await pressButton("Wednesday 14 April, 09:30 – 11:00");

        expect(
            screen.getByRole("button", { name: "Wake time, 11:00, Wednesday" })
        ).toBeOnTheScreen();
    });

    test("opens a new night on a date without one", async () => {
        await renderStats();

        await pressButton("Friday 9 April, Not logged");

        expect(screen.getByText(/Night to Fri 9 Apr/)).toBeOnTheScreen();
    });

    test("summarizes 90 days in words", async () => {
        await renderStats({ isPlus: true });

        await pressControl("radio", "90 days");
        await layOutViews();

        expect(
            screen.getByRole("img", {
                name: "Sleep timeline from 15 January to 14 April, with 3 of 90 nights logged."
            })
        ).toBeOnTheScreen();
    });
});
