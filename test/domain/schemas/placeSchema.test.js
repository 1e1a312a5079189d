import { placeFormSchema, placeSchema } from "@/domain/schemas/placeSchema";

import { BERLIN } from "../../../dev/samplePlaces";

const FORM_VALUES = { name: "Cabin", lat: "61,64", lng: "8.31 W", timeZone: "UTC" };

/** Makes Intl reject timeZone, as an engine with an older zone database does. */
const removeEngineTimeZone = (timeZone) => {
    const { DateTimeFormat } = Intl;

    jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
        if (options.timeZone === timeZone) throw new RangeError("Invalid time zone");
        return new DateTimeFormat(locale, options);
    });
};

afterEach(() => jest.restoreAllMocks());

test("parses the coordinate text of the form", () => {
    expect(placeFormSchema.parse(FORM_VALUES)).toMatchObject({ lat: 61.64, lng: -8.31 });
});

test("accepts the limits of both coordinates", () => {
    const values = { ...FORM_VALUES, lat: "90 S", lng: "180" };

    expect(placeFormSchema.parse(values)).toMatchObject({ lat: -90, lng: 180 });
});

test.each([
    [{ name: "  " }, "Enter a name."],
    [{ lat: "" }, "Enter a latitude between −90 and 90."],
    [{ lat: "90.01" }, "Enter a latitude between −90 and 90."],
    [{ lng: "181 W" }, "Enter a longitude between −180 and 180."],
    [{ timeZone: "Mars/Olympus" }, "This time zone is not known."]
])("rejects the form values %p", (changes, expectedMessage) => {
    const { error } = placeFormSchema.safeParse({ ...FORM_VALUES, ...changes });

    expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

test("keeps the current name of a zone that the engine knows", () => {
    const place = { ...BERLIN, timeZone: "Asia/Kathmandu" };

    expect(placeSchema.parse(place).timeZone).toBe("Asia/Kathmandu");
});

test.each([
    ["Asia/Kolkata", "Asia/Calcutta"],
    ["Europe/Kyiv", "Europe/Kiev"],
    ["America/Nuuk", "America/Godthab"],
    ["America/Coyhaique", "America/Punta_Arenas"]
])(
    "replaces %s with %s on an engine that does not know it",
    (timeZone, expectedAlias) => {
        removeEngineTimeZone(timeZone);

        expect(placeSchema.parse({ ...BERLIN, timeZone }).timeZone).toBe(expectedAlias);
    }
);
