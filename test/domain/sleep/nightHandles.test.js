import { listNightHandles } from "@/domain/sleep/nightHandles";

const AXIS = { startMin: -360, endMin: 720 };
const TWO_DAY_AXIS = { startMin: -1440, endMin: 1440 };

test("limits each handle to the axis and to 1 h from the other", () => {
    expect(listNightHandles({ bedtime: "23:30", wakeTime: "07:00" }, AXIS)).toEqual([
        { field: "bedtime", minute: -30, minMinute: -360, maxMinute: 360 },
        { field: "wakeTime", minute: 420, minMinute: 30, maxMinute: 720 }
    ]);
});

test("limits the duration to 20 h", () => {
    const times = { bedtime: "23:30", wakeTime: "07:00" };
    const [bedtime, wakeTime] = listNightHandles(times, TWO_DAY_AXIS);

    expect([bedtime.minMinute, wakeTime.maxMinute]).toEqual([-780, 1170]);
});

test("rounds a limit inward to a 5-minute step", () => {
    const [bedtime] = listNightHandles({ bedtime: "23:30", wakeTime: "07:04" }, AXIS);

    expect(bedtime.maxMinute).toBe(360);
});

test("keeps a wake time on the wake date", () => {
    const [wakeTime] = listNightHandles(
        { bedtime: null, wakeTime: "07:00" },
        TWO_DAY_AXIS
    );

    expect(wakeTime).toMatchObject({ minMinute: 0, maxMinute: 1435 });
});

test("keeps a bedtime alone between the two noons", () => {
    const [bedtime] = listNightHandles(
        { bedtime: "23:30", wakeTime: null },
        TWO_DAY_AXIS
    );

    expect(bedtime).toMatchObject({ minMinute: -720, maxMinute: 715 });
});
