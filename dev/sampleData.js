import { settingsSchema } from "@/domain/schemas/settingsSchema";
import { resolveNightTimes } from "@/domain/sleep/nightTimes";
import { addDays, getWeekday } from "@/domain/time/calendarDate";
import { toClockTime, toMinuteOfDay } from "@/domain/time/clockTime";

import { BERLIN } from "./samplePlaces";

const SAMPLE_NIGHT_COUNT = 120;
const WEEKEND_DELAY_MIN = 55;

/** Returns a stored night from clock times; fields overrides any other property. */
export const createNight = ({
    date,
    bedtime,
    wakeTime,
    timeZone = BERLIN.timeZone,
    ...fields
}) => ({
    id: `night-${date}-${wakeTime ?? "none"}`,
    date,
    ...resolveNightTimes({ date, bedtime, wakeTime }, timeZone),
    quality: null,
    awakenings: null,
    note: null,
    timeZone,
    updatedAt: `${date}T12:00:00.000Z`,
    ...fields
});

/** Returns nightCount repeatable nights around the given times, newest (lastDate) first. */
export const createSampleNights = ({
    lastDate,
    nightCount,
    bedtime = "23:20",
    wakeTime = "07:00",
    timeZone
}) =>
    Array.from({ length: nightCount }, (_, index) => {
        const date = addDays(lastDate, -index);
        const delayMin = [0, 6].includes(getWeekday(date)) ? WEEKEND_DELAY_MIN : 0;

        return createNight({
            date,
            bedtime: toClockTime(
                toMinuteOfDay(bedtime) + delayMin + 26 * Math.sin(index * 2.4)
            ),
            wakeTime: toClockTime(
                toMinuteOfDay(wakeTime) + delayMin + 17 * Math.sin(index * 1.7)
            ),
            quality: [4, 5, 3, 4, 4, 5, 2, 4][index % 8],
            awakenings: [1, 0, 2, null, 0][index % 5],
            note: index % 11 === 3 ? "Window open, read before bed." : null,
            timeZone
        });
    });

export const createSamplePlan = (today, fields) => ({
    id: "sample-plan",
    currentWake: "08:00",
    targetWake: "07:00",
    stepMin: 15,
    daysPerStep: 3,
    startDate: addDays(today, -6),
    state: "active",
    restarts: 0,
    pausedDate: null,
    baselineDurationMin: 460,
    ...fields
});

export const createSampleData = (today, timeZone) => ({
    places: [BERLIN],
    nights: createSampleNights({
        lastDate: today,
        nightCount: SAMPLE_NIGHT_COUNT,
        timeZone
    })
});

/** Completes partial data for replaceUserData; the first place is selected by default. */
export const createUserData = ({
    places = [],
    settings,
    nights = [],
    plans = [],
    reminders = []
}) => ({
    places,
    settings: settingsSchema.parse({ selectedPlaceId: places[0]?.id, ...settings }),
    nights,
    plans,
    reminders
});
