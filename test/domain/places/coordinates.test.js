import {
    applyCoordinateSign,
    isNegativeCoordinate,
    parseCoordinate,
    splitCoordinatePair
} from "@/domain/places/coordinates";

test.each([
    ["52.52", "lat", 52.52],
    ["52,52", "lat", 52.52],
    [" +52. ", "lat", 52],
    [".5", "lat", 0.5],
    ["0", "lat", 0],
    ["−0", "lat", 0],
    ["-33.87", "lat", -33.87],
    ["−33.87", "lat", -33.87],
    ["–33.87", "lat", -33.87],
    ["33.87 S", "lat", -33.87],
    ["s33.87", "lat", -33.87],
    ["−33.87 S", "lat", -33.87],
    ["33.87° N", "lat", 33.87],
    ["74.01 W", "lng", -74.01],
    ["13.4E", "lng", 13.4],
    ["33° 30′ S", "lat", -33.5],
    [`74°30'36"W`, "lng", -74.51]
])("parses %p as a %s of %p", (text, axis, expectedDegrees) => {
    expect(parseCoordinate(text, axis)).toBe(expectedDegrees);
});

test.each([
    "",
    " ",
    "−",
    ".",
    "north",
    "1e1",
    "0x10",
    "52.5.2",
    "52 52",
    "--5",
    "52.52, 13.40",
    "33° 61′",
    "33.87 W",
    "−33.87 N"
])("rejects %p as a latitude", (text) => {
    expect(parseCoordinate(text, "lat")).toBeNull();
});

test.each([
    ["33.87", true, "−33.87"],
    ["-33.87", false, "33.87"],
    ["33.87 S", false, "33.87"],
    ["33.87 N", true, "−33.87"],
    ["", true, "−"]
])("changes %p with isNegative %p to %p", (text, isNegative, expectedText) => {
    expect(applyCoordinateSign(text, isNegative)).toBe(expectedText);
});

test("treats a minus sign without digits as negative", () => {
    expect(isNegativeCoordinate("−", "lng")).toBe(true);
});

test.each([
    ["52.52, 13.405", { lat: "52.52", lng: "13.405" }],
    ["-33.87,-70.65", { lat: "-33.87", lng: "-70.65" }],
    ["52,52° N, 13,40° E", { lat: "52,52° N", lng: "13,40° E" }]
])("splits the pair %p", (text, expectedPair) => {
    expect(splitCoordinatePair(text)).toEqual(expectedPair);
});

test.each(["52,52", "52, ", "1, 2, 3", "13.4 E, 52.5 N"])(
    "finds no pair in %p",
    (text) => {
        expect(splitCoordinatePair(text)).toBeNull();
    }
);
