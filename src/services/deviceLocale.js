import { getCalendars } from "expo-localization";

import { resolveTimeZoneName } from "@/domain/time/timeZoneAliases";

// expo-localization asks the system on every call, whereas Intl can keep the zone that it
// saw at launch.
export const getDeviceTimeZone = () => resolveTimeZoneName(getCalendars()[0].timeZone);

export const isDeviceHour24 = () => getCalendars()[0].uses24hourClock ?? true;
