import * as fc from "fast-check";

import {
    calculateClockSpan,
    calculateNightAxis,
    listAxisTicks,
    listSleepSpans
} from "@/domain/sleep/nightAxis";
import { toClockTime } from "@/domain/time/clockTime";

import { createNight } from "../../../dev/sampleData";

const listAxisHours = (bedtime, wakeTime) =>
    listAxisTicks(calculateNightAxis([calculateClockSpan({ bedtime, wakeTime })])).map(
        (tick) => tick.hour
    );

test.each([
    ["23:30", "07:00", { startMin: -30, endMin: 420 }],
    ["08:15", "15:30", { startMin: 495, endMin: 930 }],
    ["23:30", null, { startMin: -30, endMin: -30 }],
    [null, "07:00", { startMin: 420, endMin: 420 }],
    [null, null, null]
])("calculates the span from %s to %s", (bedtime, wakeTime, expected) => {
    expect(calculateClockSpan({ bedtime, wakeTime })).toEqual(expected);
});

test("spans the recorded clock times of a night in another zone", () => {
    const night = createNight({
        date: "2027-04-14",
        bedtime: "23:30",
        wakeTime: "07:00",
        timeZone: "Asia/Tokyo"
    });

    expect(listSleepSpans([night])).toEqual([{ startMin: -30, endMin: 420 }]);
});

test("uses 18:00 to 12:00 for night sleep", () => {
    expect(listAxisHours("00:40", "05:00")).toEqual([18, 0, 6, 12]);
});

test("shifts the axis for day sleep", () => {
    expect(listAxisHours("08:15", "15:30")).toEqual([0, 6, 12, 18]);
});

test("labels every 12 h on an axis of more than a day", () => {
    expect(listAxisHours("11:30", "07:00")).toEqual([6, 18, 6]);
});

test("contains every span", () => {
    const clockTime = fc.integer({ min: 0, max: 1439 }).map(toClockTime);
    const span = fc
        .record({ bedtime: clockTime, wakeTime: clockTime })
        .map(calculateClockSpan);

    fc.assert(
        fc.property(fc.array(span, { minLength: 1 }), (spans) => {
            const axis = calculateNightAxis(spans);

            for (const { startMin, endMin } of spans) {
                expect(startMin).toBeGreaterThan(axis.startMin);
                expect(endMin).toBeLessThan(axis.endMin);
            }
        }),
        { seed: 1 }
    );
});
