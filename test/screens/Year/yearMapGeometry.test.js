import { createLayerPath } from "@/screens/Year/yearMapGeometry";

test("outlines consecutive columns as one shape", () => {
    const columns = [[{ start: 400, end: 900 }], [{ start: 398, end: 903 }]];

    expect(createLayerPath(columns)).toBe("M0 400V400h1V398h1V903h-1V900h-1Z");
});

test("starts a shape at the first column with light", () => {
    expect(createLayerPath([[], [], [{ start: 700, end: 740 }]])).toMatch(/^M2 700/);
});

test("outlines each interval of a column that has two", () => {
    const column = [
        { start: 0, end: 4 },
        { start: 175, end: 1440 }
    ];

    expect(createLayerPath([column, column]).match(/M/g)).toHaveLength(2);
});
