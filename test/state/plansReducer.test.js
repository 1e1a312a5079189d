import { readUserData } from "@/database/queries";
import {
    completeFinishedPlan,
    endPlan,
    pausePlan,
    restartPlan,
    resumePlan,
    selectActivePlan,
    selectCurrentPlan,
    startPlan
} from "@/state/reducers/plansReducer";

import { createSamplePlan } from "../../dev/sampleData";
import { createDailyNights } from "../support/createDailyNights";
import { createTestStore } from "../support/createTestStore";

const TODAY = "2027-04-14";
const FIELDS = {
    currentWake: "08:00",
    targetWake: "07:00",
    stepMin: 15,
    daysPerStep: 3,
    startDate: TODAY
};
const RUNNING_PLAN = createSamplePlan(TODAY);
const FINISHED_PLAN = createSamplePlan(TODAY, { startDate: "2027-04-02" });

/** Dispatches thunk over data, and returns the plans in the database afterwards. */
const readPlansAfter = async (thunk, data) => {
    const { store, database } = await createTestStore({ data });

    store.dispatch(thunk);
    return readUserData(database).plans;
};

describe("startPlan", () => {
    test("stores an active plan with the current average duration", async () => {
        const nights = createDailyNights(TODAY, ["07:00", "08:00"], { bedtime: "00:00" });

        expect(await readPlansAfter(startPlan(FIELDS), { nights })).toMatchObject([
            { ...FIELDS, state: "active", restarts: 0, baselineDurationMin: 450 }
        ]);
    });

    test.each(["active", "paused"])("throws while another plan is %s", async (state) => {
        const plans = [createSamplePlan(TODAY, { state })];

        await expect(readPlansAfter(startPlan(FIELDS), { plans })).rejects.toThrow(
            `is still ${state}`
        );
    });

    test("rejects a startDate after the supported years", async () => {
        const thunk = startPlan({ ...FIELDS, startDate: "2101-01-01" });

        await expect(readPlansAfter(thunk)).rejects.toThrow(
            "The year must be from 1900 to 2100."
        );
    });

    test("first completes a plan that has reached its end date", async () => {
        const plans = await readPlansAfter(startPlan(FIELDS), { plans: [FINISHED_PLAN] });

        expect(plans.map((plan) => plan.state)).toEqual(["completed", "active"]);
    });

    test("leaves the store unchanged when the write fails", async () => {
        const { store, rejectWrites } = await createTestStore();
        rejectWrites();

        expect(() => store.dispatch(startPlan(FIELDS))).toThrow();
        expect(selectCurrentPlan(store.getState())).toBeNull();
    });
});

describe("pausePlan and resumePlan", () => {
    test("pausing records today", async () => {
        expect(
            await readPlansAfter(pausePlan(RUNNING_PLAN), { plans: [RUNNING_PLAN] })
        ).toMatchObject([{ state: "paused", pausedDate: TODAY }]);
    });

    test.each([
        ["by the paused days", "2027-04-10", "2027-04-12"],
        ["by 0 days without a pausedDate", null, "2027-04-08"],
        ["by 0 days when pausedDate is after today", "2027-04-15", "2027-04-08"]
    ])("resuming moves startDate %s", async (_, pausedDate, startDate) => {
        const plan = createSamplePlan(TODAY, { state: "paused", pausedDate });

        expect(await readPlansAfter(resumePlan(plan), { plans: [plan] })).toMatchObject([
            { state: "active", startDate, pausedDate: null }
        ]);
    });
});

describe("restartPlan", () => {
    const restartAfter = (wakeTimes, plan = RUNNING_PLAN) =>
        readPlansAfter(restartPlan(plan), {
            plans: [plan],
            nights: createDailyNights(TODAY, wakeTimes)
        });

    test("starts today from the latest observed wake time and counts the restart", async () => {
        expect(await restartAfter(["08:40", "08:20", null])).toEqual([
            { ...RUNNING_PLAN, startDate: TODAY, currentWake: "08:20", restarts: 1 }
        ]);
    });

    test("keeps currentWake without an observed wake time", async () => {
        expect(await restartAfter([])).toEqual([
            { ...RUNNING_PLAN, startDate: TODAY, restarts: 1 }
        ]);
    });

    test.each(["07:00", "06:30"])(
        "completes the plan after waking at %s",
        async (wakeTime) => {
            expect(await restartAfter([wakeTime])).toEqual([
                { ...RUNNING_PLAN, state: "completed" }
            ]);
        }
    );

    test("does not complete a 12-hour plan after waking behind its start", async () => {
        const plan = createSamplePlan(TODAY, { currentWake: "19:00" });

        expect(await restartAfter(["19:30"], plan)).toMatchObject([{ state: "active" }]);
    });

    test("reactivates a completed plan", async () => {
        expect(
            await restartAfter(["07:45"], { ...FINISHED_PLAN, state: "completed" })
        ).toMatchObject([{ state: "active", currentWake: "07:45" }]);
    });
});

describe("completion and ending", () => {
    test("stores completed on the end date", async () => {
        expect(
            await readPlansAfter(completeFinishedPlan(), { plans: [FINISHED_PLAN] })
        ).toMatchObject([{ state: "completed" }]);
    });

    test("leaves a plan active before its end date", async () => {
        expect(
            await readPlansAfter(completeFinishedPlan(), { plans: [RUNNING_PLAN] })
        ).toEqual([RUNNING_PLAN]);
    });

    test("selects no active plan from the end date", async () => {
        const { store } = await createTestStore({ data: { plans: [FINISHED_PLAN] } });

        expect(selectActivePlan(store.getState())).toBeNull();
    });

    test("stores an ended plan as abandoned", async () => {
        expect(
            await readPlansAfter(endPlan(RUNNING_PLAN), { plans: [RUNNING_PLAN] })
        ).toMatchObject([{ state: "abandoned" }]);
    });
});
