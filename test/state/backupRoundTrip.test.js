import * as fc from "fast-check";

import { readUserData } from "@/database/queries";
import { formatBackup, parseBackup } from "@/domain/backup/backup";
import { nightFieldsSchema } from "@/domain/schemas/nightSchema";
import { LEAD_DAY_OPTIONS } from "@/domain/schemas/reminderSchema";
import { DEFAULT_CARD_ORDER, THEME_NAMES } from "@/domain/schemas/settingsSchema";
import { resolveNightTimes } from "@/domain/sleep/nightTimes";
import { fromEpochDay } from "@/domain/time/calendarDate";
import { toClockTime } from "@/domain/time/clockTime";
import { createAppStore } from "@/state/createAppStore";
import { saveNight } from "@/state/reducers/nightsReducer";
import { addPlace } from "@/state/reducers/placesReducer";
import { savePlan } from "@/state/reducers/plansReducer";
import { saveReminders } from "@/state/reducers/remindersReducer";
import { updateSettings } from "@/state/reducers/settingsReducer";
import { restoreBackup, selectUserData } from "@/state/userData";

import { createSampleData } from "../../dev/sampleData";
import { createTestStore } from "../support/createTestStore";

// NUL, a byte order mark, lone surrogates, a line separator and the quotes of SQL and JSON.
const SPECIAL_CHARACTERS = [
    "\0",
    "\uFEFF",
    "\uD83D",
    "\uDE34",
    "\u2028",
    "\r",
    "'",
    '"',
    "\\"
];

const createText = (maxLength) =>
    fc.string({
        unit: fc.oneof(
            fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
            fc.constantFrom(...SPECIAL_CHARACTERS)
        ),
        maxLength,
        size: "medium"
    });
// The app writes only ordinary objects.
const createRecord = (model) => fc.record(model, { noNullPrototype: true });
const createInteger = (min, max) => fc.integer({ min, max });
// Adding 0 turns −0, which JSON cannot express and which is the same coordinate, into 0.
const createCoordinate = (limit) =>
    fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);

const date = createInteger(18_000, 24_000).map(fromEpochDay);
const clockTime = createInteger(0, 1439).map(toClockTime);
const timeZone = fc.constantFrom(
    "UTC",
    "Europe/Berlin",
    "America/St_Johns",
    "Australia/Lord_Howe"
);

const place = createRecord({
    name: createText(30).filter((name) => name.trim() !== ""),
    lat: createCoordinate(90),
    lng: createCoordinate(180),
    timeZone
});

const night = createRecord({
    date,
    bedtime: fc.option(clockTime),
    wakeTime: fc.option(clockTime),
    quality: fc.option(createInteger(1, 5)),
    awakenings: fc.option(createInteger(0, 20)),
    note: fc.option(createText(250)),
    timeZone
})
    .map((fields) => ({ ...fields, ...resolveNightTimes(fields, fields.timeZone) }))
    .filter((fields) => nightFieldsSchema.safeParse(fields).success);

const createPlan = (states) =>
    createRecord({
        id: fc.uuid(),
        currentWake: clockTime,
        targetWake: clockTime,
        stepMin: createInteger(5, 30),
        daysPerStep: createInteger(1, 7),
        startDate: date,
        state: fc.constantFrom(...states),
        restarts: fc.nat(),
        pausedDate: fc.option(date),
        baselineDurationMin: fc.option(fc.double({ min: 60, max: 1440, noNaN: true }))
    }).filter((plan) => plan.currentWake !== plan.targetWake);

const dailyReminder = createRecord({
    enabled: fc.boolean(),
    leadMin: createInteger(0, 120)
});

const settings = createRecord({
    theme: fc.constantFrom(...THEME_NAMES),
    reducedMotion: fc.boolean(),
    hour24: fc.boolean(),
    seasonMode: fc.constantFrom("astronomical", "meteorological"),
    cardOrder: fc.shuffledSubarray(DEFAULT_CARD_ORDER),
    hiddenCards: fc.subarray(DEFAULT_CARD_ORDER),
    wakeTimes: fc.uniqueArray(clockTime, { minLength: 1, maxLength: 6 }),
    driftHintShownDate: fc.option(date),
    isDriftHintDismissed: fc.boolean(),
    dailyReminders: createRecord({
        sunrise: dailyReminder,
        goldenHour: dailyReminder,
        sunset: dailyReminder,
        bedtime: dailyReminder
    })
});

const reminder = createRecord({
    eventKey: date.map((eventDate) => `clockChange:${eventDate}`),
    leadDays: fc.constantFrom(...LEAD_DAY_OPTIONS),
    notificationId: fc.constant(null),
    enabled: fc.boolean()
});

const writeThunks = fc.array(
    fc.oneof(
        place.map(addPlace),
        night.map(saveNight),
        createPlan(["completed", "abandoned"]).map(savePlan),
        // The constant id keeps the number of open plans at one, as the planner does.
        createPlan(["active", "paused"]).map((plan) => savePlan({ ...plan, id: "open" })),
        settings.map(updateSettings),
        fc
            .uniqueArray(reminder, { selector: ({ eventKey }) => eventKey })
            .map(saveReminders)
    ),
    { maxLength: 25, size: "max" }
);

test("saves the text after a NUL in a note", async () => {
    const { store, database } = await createTestStore();

    store.dispatch(saveNight({ date: "2027-01-12", note: "before\0after 😴" }));

    expect(readUserData(database).nights[0].note).toBe("before\uFFFDafter 😴");
});

test("restores any saved data exactly, through a UTF-8 file and a relaunch", async () => {
    await fc.assert(
        fc.asyncProperty(writeThunks, async (thunks) => {
            const source = await createTestStore();
            const target = await createTestStore({
                data: createSampleData("2027-04-14")
            });
            for (const thunk of thunks) source.store.dispatch(thunk);
            const savedData = selectUserData(source.store.getState());

            const fileBytes = Buffer.from(formatBackup(savedData));
            target.store.dispatch(restoreBackup(parseBackup(fileBytes.toString())));

            const relaunchedStore = createAppStore(target.database, target.services);
            expect(selectUserData(relaunchedStore.getState())).toEqual(savedData);
        }),
        { seed: 20270414, numRuns: 150 }
    );
});
