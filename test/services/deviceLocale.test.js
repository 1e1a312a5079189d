import { getCalendars } from "expo-localization";

import { getDeviceTimeZone, isDeviceHour24 } from "@/services/deviceLocale";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test("reports the new zone after the device changes it", () => {
    getCalendars.mockReturnValue([{ timeZone: "Europe/Berlin" }]);
    getDeviceTimeZone();

    getCalendars.mockReturnValue([{ timeZone: "Asia/Tokyo" }]);

    expect(getDeviceTimeZone()).toBe("Asia/Tokyo");
});

test("reports a 12-hour clock", () => {
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);

    expect(isDeviceHour24()).toBe(false);
});
