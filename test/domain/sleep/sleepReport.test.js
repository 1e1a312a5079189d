import { calculateAxisPhases } from "@/domain/sleep/nightLight";
import { calculateSleepReport } from "@/domain/sleep/sleepReport";
import { calculateTimelinePhases } from "@/domain/sleep/sleepTimeline";
import { addDays } from "@/domain/time/calendarDate";

import { createNight, createSampleNights } from "../../../dev/sampleData";
import { BERLIN, LONGYEARBYEN, NEW_YORK, TROMSO } from "../../../dev/samplePlaces";
import { createDailyNights } from "../../support/createDailyNights";

// A Wednesday.
const TODAY = "2027-04-14";
const THREE_WAKE_TIMES = ["07:00", "07:00", "07:00"];

const calculateReport = (
    nights,
    { today = TODAY, dayCount = 7, places = [BERLIN] } = {}
) => calculateSleepReport(nights, today, dayCount, places[0] ?? null, places);

describe("period", () => {
    test("includes the seventh date", () => {
        expect(
            calculateReport(createDailyNights("2027-04-10", THREE_WAKE_TIMES))
        ).not.toBeNull();
    });

    test("excludes the eighth date", () => {
        expect(
            calculateReport(createDailyNights("2027-04-09", THREE_WAKE_TIMES))
        ).toBeNull();
    });

    test("excludes dates after today", () => {
        expect(
            calculateReport(createDailyNights("2027-04-15", THREE_WAKE_TIMES))
        ).toBeNull();
    });
});

describe("details", () => {
    const ratedNights = [
        createNight({ date: "2027-04-14", wakeTime: "07:00", quality: 5, awakenings: 0 }),
        createNight({ date: "2027-04-13", wakeTime: "07:00", quality: 2, awakenings: 3 }),
        createNight({ date: "2027-04-12", wakeTime: "07:00" })
    ];

    test("averages quality over the rated nights", () => {
        expect(calculateReport(ratedNights).averageQuality).toBe(3.5);
    });

    test("counts 0 awakenings and skips null", () => {
        expect(calculateReport(ratedNights).averageAwakenings).toBe(1.5);
    });

    test("counts nights that end on Saturday and Sunday as the weekend", () => {
        const report = calculateReport(
            createDailyNights("2027-04-12", ["07:00", "09:00", "10:00", "07:00"])
        );

        expect(report).toMatchObject({
            weekdays: { averageWakeTime: "07:00" },
            weekends: { averageWakeTime: "09:30" }
        });
    });
});

describe("waking against sunrise", () => {
    // Berlin's sun rises at 04:43 and sets at 21:33 from 20 to 22 June.
    const calculateJuneSunrise = (wakeTime, places) => {
        const nights = createDailyNights("2027-06-22", Array(3).fill(wakeTime));

        return calculateReport(nights, { today: "2027-06-22", places }).sunrise;
    };

    test("measures from sunrise to waking", () => {
        expect(calculateJuneSunrise("07:00").afterSunriseMin).toBe(137);
    });

    test("is negative before sunrise", () => {
        expect(calculateJuneSunrise("04:00").afterSunriseMin).toBe(-43);
    });

    test("measures the daylight from waking to sunset", () => {
        expect(calculateJuneSunrise("07:00").sunUpMin).toBeCloseTo(873, 0);
    });

    test("uses each night's date when wakeTime records another", () => {
        const nights = createDailyNights("2027-06-22", THREE_WAKE_TIMES).map((night) => ({
            ...night,
            wakeTime: `${addDays(night.date, 1)}T07:00:00+02:00`
        }));

        const { sunrise } = calculateReport(nights, { today: "2027-06-22" });

        expect(sunrise.afterSunriseMin).toBe(137);
    });

    test("is null during polar day", () => {
        expect(calculateJuneSunrise("07:00", [LONGYEARBYEN])).toBeNull();
    });

    test("is null without a place", () => {
        expect(calculateJuneSunrise("07:00", [])).toBeNull();
    });
});

describe("timeline", () => {
    test("has a row for every date, newest first, with gaps", () => {
        const { rows } = calculateReport(
            createDailyNights("2027-04-13", THREE_WAKE_TIMES)
        ).timeline;

        expect(rows.map((row) => [row.date, row.spans.length])).toEqual([
            ["2027-04-14", 0],
            ["2027-04-13", 1],
            ["2027-04-12", 1],
            ["2027-04-11", 1],
            ["2027-04-10", 0],
            ["2027-04-09", 0],
            ["2027-04-08", 0]
        ]);
    });

    test("puts every sleep of a date in its row", () => {
        const nights = [
            createNight({ date: TODAY, bedtime: "14:00", wakeTime: "15:00" }),
            ...createDailyNights(TODAY, THREE_WAKE_TIMES, { bedtime: "23:00" })
        ];

        expect(calculateReport(nights).timeline.rows[0].spans).toEqual([
            { startMin: 840, endMin: 900 },
            { startMin: -60, endMin: 420 }
        ]);
    });

    test("fits its axis to day sleep", () => {
        const nights = createDailyNights(TODAY, ["15:00", "15:00", "15:00"], {
            bedtime: "08:00"
        });

        expect(calculateReport(nights).timeline.axis).toEqual({
            startMin: 0,
            endMin: 1080
        });
    });

    test("gives each night the place of its offset, or none", () => {
        const nights = [
            createNight({ date: "2027-04-14", wakeTime: "07:00" }),
            createNight({
                date: "2027-04-13",
                wakeTime: "07:00",
                timeZone: NEW_YORK.timeZone
            }),
            createNight({ date: "2027-04-12", wakeTime: "07:00", timeZone: "Asia/Tokyo" })
        ];

        const { rows } = calculateReport(nights, { places: [BERLIN, NEW_YORK] }).timeline;

        expect(rows.slice(0, 3).map((row) => row.place)).toEqual([
            BERLIN,
            NEW_YORK,
            null
        ]);
    });

    test.each([
        ["Berlin in spring", BERLIN, "2027-04-14"],
        ["Berlin in autumn", BERLIN, "2027-11-14"],
        ["Tromsø into polar day", TROMSO, "2027-06-21"]
    ])("gives each of 90 rows the light of its own date: %s", (_, place, today) => {
        // The nap stretches the axis past 24 h, so that adjacent rows share phases.
        const nights = [
            createNight({ date: today, bedtime: "17:00", wakeTime: "19:00" }),
            ...createSampleNights({ lastDate: today, nightCount: 90 })
        ];
        const { timeline } = calculateReport(nights, {
            today,
            dayCount: 90,
            places: [place]
        });
        const expectedPhases = timeline.rows.map((row) =>
            calculateAxisPhases(place, row.date, timeline.axis).map(
                ({ phase, startMin, endMin }) => ({
                    phase,
                    startMin: expect.closeTo(startMin),
                    endMin: expect.closeTo(endMin)
                })
            )
        );

        expect(calculateTimelinePhases(timeline)).toEqual(expectedPhases);
    });
});
