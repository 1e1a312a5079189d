import { createLogRowReader } from "@/domain/sleep/sleepLog";

import { createNight, createSampleNights } from "../../../dev/sampleData";
import { BERLIN, NEW_YORK } from "../../../dev/samplePlaces";

const NIGHT_WITH_NAP = [
    createNight({ date: "2027-04-14", bedtime: "14:00", wakeTime: "15:10" }),
    createNight({ date: "2027-04-14", bedtime: "23:30", wakeTime: "07:00" })
];

const readLogRows = (nights, selectedPlace = BERLIN) => {
    const readLogRow = createLogRowReader(nights, selectedPlace, [BERLIN, NEW_YORK]);

    return nights.map((_, index) => readLogRow(index));
};

test("marks the first and last row of each month", () => {
    const rows = readLogRows(
        createSampleNights({ lastDate: "2027-04-02", nightCount: 3 })
    );

    expect(rows.map((row) => [row.isFirstOfMonth, row.isLastOfMonth])).toEqual([
        [true, false],
        [false, true],
        [true, true]
    ]);
});

test("separates the same month of two years", () => {
    const nights = ["2027-04-01", "2026-04-30"].map((date) => createNight({ date }));

    expect(readLogRows(nights)[1].isFirstOfMonth).toBe(true);
});

test("puts the total of a date on its last row", () => {
    const totalsMin = readLogRows(NIGHT_WITH_NAP).map((row) => row.totalDurationMin);

    expect(totalsMin).toEqual([null, 520]);
});

test("gives a month one axis that holds all its sleeps", () => {
    const axis = { startMin: -360, endMin: 1080 };

    expect(readLogRows(NIGHT_WITH_NAP).map((row) => row.monthAxis)).toEqual([axis, axis]);
});

test("names another place when no night of the month is on the selected one", () => {
    expect(readLogRows(NIGHT_WITH_NAP, NEW_YORK)[0].monthPlace).toBe(BERLIN);
});

test("reads only the row's month of a long log", () => {
    const nights = createSampleNights({ lastDate: "2027-04-14", nightCount: 3650 });
    let readCount = 0;
    const countingNights = new Proxy(nights, {
        get: (target, key) => {
            readCount++;
            return target[key];
        }
    });

    createLogRowReader(countingNights, BERLIN, [BERLIN])(2000);

    expect(readCount).toBeLessThan(200);
});
