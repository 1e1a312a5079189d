import { calculateUsualTimes } from "@/domain/sleep/usualTimes";
import { addDays } from "@/domain/time/calendarDate";

import { createNight } from "../../../dev/sampleData";

const TODAY = "2027-04-14";

const createNights = (bedtimes, lastDate = "2027-04-13") =>
    bedtimes.map((bedtime, index) =>
        createNight({ date: addDays(lastDate, -index), bedtime, wakeTime: "07:00" })
    );

test("takes the median across midnight", () => {
    const nights = createNights(["23:40", "00:10", "03:00", "23:50", "00:00"]);

    expect(calculateUsualTimes(nights, TODAY)).toEqual({
        bedtime: "00:00",
        wakeTime: "07:00"
    });
});

test("rounds to 5 minutes", () => {
    const nights = createNights(["23:28", "23:28", "23:28"]);

    expect(calculateUsualTimes(nights, TODAY).bedtime).toBe("23:30");
});

test("ignores a nap on a date with a longer sleep", () => {
    const nights = createNights(["23:00", "23:00", "23:00"]).flatMap((night) => [
        createNight({ date: night.date, bedtime: "14:00", wakeTime: "15:00" }),
        night
    ]);

    expect(calculateUsualTimes(nights, TODAY).bedtime).toBe("23:00");
});

test("returns null below 3 dates with both times", () => {
    expect(calculateUsualTimes(createNights(["23:00", "23:00", null]), TODAY)).toBeNull();
});

test("ignores nights over 14 days old", () => {
    const nights = createNights(["23:00", "23:00", "23:00"], "2027-04-01");

    expect(calculateUsualTimes(nights, TODAY)).toBeNull();
});
