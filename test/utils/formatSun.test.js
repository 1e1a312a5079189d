import { formatAltitude, formatAzimuth, formatShadowRatio } from "@/utils/formatSun";

test.each([
    [11, "11° N"],
    [12, "12° NNE"],
    [279.4, "279° W"],
    [359.7, "0° N"]
])("formats an azimuth of %d as %s", (azimuthDeg, expected) => {
    expect(formatAzimuth(azimuthDeg)).toBe(expected);
});

test.each([
    [4.94, "4.9° high"],
    [-12, "12.0° below"]
])("formats an altitude of %d as %s", (altitudeDeg, expected) => {
    expect(formatAltitude(altitudeDeg)).toBe(expected);
});

test.each([
    [1.44, "1.4× height"],
    [23.6, "24× height"],
    [Infinity, ">100× height"],
    [null, "Sun is down"]
])("formats a shadow ratio of %s as %s", (ratio, expected) => {
    expect(formatShadowRatio(ratio)).toBe(expected);
});
