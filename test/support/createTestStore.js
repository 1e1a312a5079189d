import { createAppStore } from "@/state/createAppStore";

import { createFakeServices } from "./fakeServices";
import { createTestDatabase } from "./testDatabase";

export const DEFAULT_NOW = "2027-04-14T11:20:00+02:00";

/** Returns { store, services, database, rejectWrites } with the clock frozen at `now`. */
export const createTestStore = async ({
    now = DEFAULT_NOW,
    data,
    services: overrides,
    ...serviceOptions
} = {}) => {
    const { database, rejectWrites } = await createTestDatabase(data);
    const services = { ...createFakeServices(serviceOptions), ...overrides };

    jest.useFakeTimers({ now: new Date(now) });
    return {
        store: createAppStore(database, services),
        services,
        database,
        rejectWrites
    };
};
