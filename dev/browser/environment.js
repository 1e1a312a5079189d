import { geocode } from "@/services/catalogGeocoder";
import { getDeviceTimeZone, isDeviceHour24 } from "@/services/deviceLocale";

import TextDateTimePicker from "../TextDateTimePicker";
import BrowserDialogHost, { browserDialogs } from "./BrowserDialogHost";
import { browserFiles } from "./browserFiles";
import { createBrowserNotifier } from "./browserNotifier";
import { openBrowserSqliteClient } from "./openBrowserSqliteClient";

// Navigation drops ?scenario= from the address, so the tab remembers it for a reload.
const readScenarioName = () => {
    const parameter = new URLSearchParams(window.location.search).get("scenario");

    if (parameter !== null) sessionStorage.setItem("scenario", parameter);
    return sessionStorage.getItem("scenario") || process.env.EXPO_PUBLIC_SCENARIO;
};

export const environment = {
    scenarioName: readScenarioName(),
    overrides: window.scenarioOverrides,
    storage: localStorage,
    wrapper: BrowserDialogHost,
    createServices: (databaseName) => ({
        openSqliteClient: () => openBrowserSqliteClient(databaseName),
        geocode,
        networkStatus: { isOffline: async () => !navigator.onLine },
        getDeviceTimeZone,
        isDeviceHour24,
        notifier: createBrowserNotifier(),
        files: browserFiles,
        dialogs: browserDialogs,
        haptics: { playTick: () => {} },
        openSystemSettings: () =>
            browserDialogs.requestConfirmation({
                title: "System settings",
                message: "On a phone, this opens Sunwake's page in the system settings.",
                confirmLabel: "OK"
            }),
        DateTimePicker: TextDateTimePicker
    })
};
