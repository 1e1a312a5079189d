import { listDates } from "@/domain/time/calendarDate";

import {
    clickButton,
    clickControl,
    confirmPickerValue,
    findVisibleText,
    openApp
} from "./support/journey";

const JOURNEY_TIMEOUT_MS = 300_000;

const moveToDate = async (page, date) => {
    await page.clock.setSystemTime(new Date(`${date}T10:00:00+02:00`));
    // Fires the app's pending minute timer.
    await page.clock.fastForward("01:00");
};

const logNight = async (page, date, bedtime, wakeTime) => {
    await moveToDate(page, date);
    await clickButton(page, "Add night");
    await clickButton(page, /^Bedtime,/);
    await confirmPickerValue(page, bedtime);
    await clickButton(page, /^Wake time,/);
    await confirmPickerValue(page, wakeTime);
    await clickButton(page, "Save night");
};

test(
    "logs two weeks, sees the drift hint, starts a plan, falls behind and restarts",
    async () => {
        const page = await openApp({
            scenario: "plus",
            url: "/sleep",
            now: "2027-04-01T10:00:00+02:00",
            data: { nights: [], plans: [] }
        });

        for (const date of listDates("2027-04-01", 7))
            await logNight(page, date, "23:00", "07:00");
        for (const date of listDates("2027-04-08", 7))
            await logNight(page, date, "00:00", "08:00");
        await clickControl(page, "radio", "Stats");
        expect(await findVisibleText(page, /^You have been waking/)).toBe(
            "You have been waking 1 h later"
        );

        await clickControl(page, "tab", "Plan");
        await clickButton(page, "Start plan");
        expect(await findVisibleText(page, /^Bed by/)).toBe(
            "Bed by 00:00 keeps your usual 8 h"
        );

        await clickControl(page, "tab", "Sleep");
        for (const date of listDates("2027-04-15", 3))
            await logNight(page, date, "00:40", "08:40");
        await clickControl(page, "tab", "Plan");
        expect(await findVisibleText(page, /^Today’s target/)).toBe(
            "Today’s target 07:45"
        );

        await clickButton(page, "Restart from 08:40");
        expect(await findVisibleText(page, /^Today’s target/)).toBe(
            "Today’s target 08:40"
        );
        expect(await page.getByText("Restart?").count()).toBe(0);
    },
    JOURNEY_TIMEOUT_MS
);
