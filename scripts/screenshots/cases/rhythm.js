import { addDays } from "@/domain/time/calendarDate";

import {
    createNight,
    createSampleNights,
    createSamplePlan
} from "../../../dev/sampleData";

const TODAY = "2027-04-14";
const ON_TRACK_WAKE_TIMES = [
    "08:03",
    "07:57",
    "08:01",
    "07:50",
    "07:42",
    "07:47",
    "07:34"
];
const BEHIND_WAKE_TIMES = ["08:03", "07:57", "08:01", "08:05", "08:25", "08:20", "08:15"];

const createNights = (wakeTimes) =>
    wakeTimes.map((wakeTime, index) =>
        createNight({
            date: addDays(TODAY, index + 1 - wakeTimes.length),
            bedtime: "00:15",
            wakeTime
        })
    );

const createCase = (name, data, options) => ({
    name: `rhythm-${name}`,
    scenario: "plus",
    url: "/plan",
    data,
    ...options
});

const createPlanCase = (name, planFields, nights = createNights(ON_TRACK_WAKE_TIMES)) =>
    createCase(name, { plans: [createSamplePlan(TODAY, planFields)], nights });

export default [
    createCase("locked", {}, { scenario: "sample", url: "/plan?view=rhythm" }),
    createCase("setup", { plans: [] }),
    createCase(
        "setup-steps",
        { plans: [] },
        {
            prepare: (page) =>
                page
                    .getByText("Days per step")
                    .evaluate((title) => title.scrollIntoView({ block: "center" }))
        }
    ),
    createCase(
        "setup-equal-times",
        { plans: [], nights: [] },
        {
            prepare: async (page) => {
                await page.getByRole("button", { name: /^Target/ }).click();
                await page.getByRole("textbox").fill("07:00");
                await page.getByRole("button", { name: "Done" }).click();
            }
        }
    ),
    createPlanCase("running"),
    createPlanCase("behind", {}, createNights(BEHIND_WAKE_TIMES)),
    createPlanCase(
        "upcoming",
        { startDate: "2027-04-17", baselineDurationMin: null },
        []
    ),
    createPlanCase("paused", { state: "paused", pausedDate: "2027-04-13" }),
    createPlanCase("reached", { startDate: "2027-04-08", targetWake: "07:30" }),
    createPlanCase("finished", { daysPerStep: 1 }),
    createPlanCase(
        "night-shift",
        {
            currentWake: "15:00",
            targetWake: "12:30",
            stepMin: 5,
            daysPerStep: 2,
            startDate: "2027-03-25"
        },
        createSampleNights({
            lastDate: TODAY,
            nightCount: 30,
            bedtime: "07:00",
            wakeTime: "14:20"
        })
    )
];
