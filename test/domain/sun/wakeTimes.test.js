import { roundWakeTime, stepWakeTime, suggestWakeTime } from "@/domain/sun/wakeTimes";

test.each([
    ["07:07", "07:00"],
    ["07:08", "07:15"],
    ["23:55", "00:00"]
])("rounds %s to %s", (clockTime, expected) => {
    expect(roundWakeTime(clockTime)).toBe(expected);
});

test("a step wraps around midnight", () => {
    expect(stepWakeTime(["00:00"], "00:00", -1)).toBe("23:45");
});

test("a step skips wake times that are in use", () => {
    expect(stepWakeTime(["07:00", "07:15", "07:30"], "07:00", 1)).toBe("07:45");
});

test.each([
    [-1, "07:00"],
    [1, "07:15"]
])("a step in direction %i from 07:10 is %s", (direction, expected) => {
    expect(stepWakeTime(["07:10"], "07:10", direction)).toBe(expected);
});

test("suggests an hour after the last wake time", () => {
    expect(suggestWakeTime(["09:00", "07:00"])).toBe("08:00");
});

test("suggests no wake time that is in use", () => {
    expect(suggestWakeTime(["08:00", "07:00"])).toBe("08:15");
});
