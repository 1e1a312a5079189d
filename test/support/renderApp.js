import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import AppProviders from "@/AppProviders";
import { writeEntitlement } from "@/database/queries";

import TextDateTimePicker from "../../dev/TextDateTimePicker";
import { createLifetimeEntitlement } from "../../dev/fakes/fakeBilling";
import { DEFAULT_NOW } from "./createTestStore";
import { createFakeServices } from "./fakeServices";
import { createTestDatabase } from "./testDatabase";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/**
 * Renders the real routes at `url` over real SQLite, on fake timers that start at `now`.
 * data is partial user data, `entitlement` a cached store answer, and `services` overrides
 * fakes. windowMetrics overrides the size or fontScale of a 390-point phone.
 * Returns { services, database, rejectWrites, getPathname }.
 */
export const renderApp = async ({
    url = "/",
    now = DEFAULT_NOW,
    data,
    isPlus = false,
    entitlement = isPlus ? createLifetimeEntitlement() : null,
    deviceTimeZone,
    windowMetrics,
    services: overrides
} = {}) => {
    const { client, database, rejectWrites } = await createTestDatabase(data);
    const services = {
        ...createFakeServices({ isPlus, deviceTimeZone }),
        openSqliteClient: async () => client,
        DateTimePicker: TextDateTimePicker,
        ...overrides
    };

    if (entitlement) writeEntitlement(database, { lastCheckedAt: now, ...entitlement });
    Dimensions.set({ window: { ...PHONE_WINDOW, ...windowMetrics } });
    jest.useFakeTimers({ now: new Date(now) });

    const { getPathname } = renderRouter("./app", {
        initialUrl: url,
        wrapper: ({ children }) => (
            <AppProviders services={services}>{children}</AppProviders>
        )
    });
    await act(() => jest.advanceTimersByTimeAsync(0));

    return { services, database, rejectWrites, getPathname };
};
