import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";

import NativeDateTimePicker from "./NativeDateTimePicker";
import { geocode } from "./catalogGeocoder";
import { getDeviceTimeZone, isDeviceHour24 } from "./deviceLocale";
import { dialogs } from "./dialogs";
import { files } from "./files";
import { haptics } from "./haptics";
import { createNetworkStatus } from "./networkStatus";
import { createNotifier } from "./notifier";
import { unavailableBilling } from "./unavailableBilling";

/** Returns the services of the release app; docs/architecture.md has their interfaces. */
export const createDeviceServices = (databaseName = "sunwake.db") => ({
    openSqliteClient: () => openDatabaseAsync(databaseName),
    geocode,
    networkStatus: createNetworkStatus(),
    getDeviceTimeZone,
    isDeviceHour24,
    notifier: createNotifier(),
    billing: unavailableBilling,
    files,
    dialogs,
    haptics,
    openSystemSettings: () => Linking.openSettings(),
    DateTimePicker: NativeDateTimePicker
});
