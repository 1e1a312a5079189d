import { compareNights, sliceNightsByDate } from "@/domain/sleep/nightOrder";

import { createNight, createSampleNights } from "../../../dev/sampleData";

const NIGHTS = createSampleNights({ lastDate: "2027-04-14", nightCount: 10 });

test("sorts by date, then by time, newest first", () => {
    const nap = createNight({ date: "2027-04-14", bedtime: "14:00", wakeTime: "15:00" });
    const dateOnly = createNight({ date: "2027-04-14" });

    expect([NIGHTS[1], dateOnly, NIGHTS[0], nap].sort(compareNights)).toEqual([
        nap,
        NIGHTS[0],
        dateOnly,
        NIGHTS[1]
    ]);
});

test("orders entries with equal times independently of insertion order", () => {
    const [first, second] = ["a", "b"].map((id) =>
        createNight({ date: "2027-04-14", id })
    );

    expect([first, second].sort(compareNights)).toEqual(
        [second, first].sort(compareNights)
    );
});

test("slices both boundary dates inclusively", () => {
    const dates = sliceNightsByDate(NIGHTS, "2027-04-10", "2027-04-12").map(
        (night) => night.date
    );

    expect(dates).toEqual(["2027-04-12", "2027-04-11", "2027-04-10"]);
});

test("slices nothing outside the log", () => {
    expect(sliceNightsByDate(NIGHTS, "2026-01-01", "2026-12-31")).toEqual([]);
});
