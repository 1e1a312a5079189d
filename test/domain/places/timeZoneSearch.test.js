import { searchTimeZones } from "@/domain/places/timeZoneSearch";
import { isSupportedTimeZone } from "@/domain/time/timeZone";
import { resolveTimeZoneName } from "@/domain/time/timeZoneAliases";

test.each([
    ["new york", "America/New_York"],
    ["Europe/Lis", "Europe/Lisbon"],
    ["norway", "Europe/Oslo"],
    ["calcutta", "Asia/Kolkata"],
    ["Seattle", "America/Los_Angeles"],
    ["utc", "UTC"],
    ["UTC+5", "Etc/GMT-5"]
])("lists first for %p the zone %s", (query, expectedName) => {
    expect(searchTimeZones(query)[0].name).toBe(expectedName);
});

test("returns no zones when neither a zone nor a city matches", () => {
    expect(searchTimeZones("qwxz")).toEqual([]);
});

test("lists only zones that the engine knows by name or by alias", () => {
    const unknownZones = searchTimeZones("").filter(
        ({ name }) => !isSupportedTimeZone(resolveTimeZoneName(name))
    );

    expect(unknownZones).toEqual([]);
});

test.each([
    ["Europe/Oslo", "Europe/Oslo"],
    ["Asia/Calcutta", "Asia/Kolkata"],
    ["America/Denver", "America/Denver"]
])("lists the selected zone %s first, as %s", (selectedTimeZone, expectedName) => {
    expect(searchTimeZones("", selectedTimeZone)[0]).toMatchObject({
        name: expectedName,
        isSelected: true
    });
});
