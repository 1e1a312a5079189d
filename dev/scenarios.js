import { openDatabase } from "@/database/openDatabase";
import { readUserData, replaceUserData } from "@/database/queries";
import { getLocalDate } from "@/domain/time/localTime";

import { createFakeBilling, createLifetimeEntitlement } from "./fakes/fakeBilling";
import { createFakeGeocoder } from "./fakes/fakeGeocoder";
import { createSampleData, createSamplePlan, createUserData } from "./sampleData";

const SLOW_SEARCH_DELAY_MS = 20_000;

// createData(today, timeZone) seeds an empty database, `billing` configures the fake store,
// and createOverrides(services) replaces services.
const SCENARIOS = {
    sample: { createData: createSampleData },
    plus: {
        createData: (today, timeZone) => ({
            ...createSampleData(today, timeZone),
            plans: [createSamplePlan(today)]
        }),
        billing: { entitlement: createLifetimeEntitlement() }
    },
    offline: {
        createOverrides: () => ({ networkStatus: { isOffline: async () => true } })
    },
    slowSearch: {
        createOverrides: () => ({
            geocode: createFakeGeocoder({ delayMs: SLOW_SEARCH_DELAY_MS })
        })
    },
    storeFailure: { createData: createSampleData, billing: { outcome: "fail" } },
    notificationsDenied: {
        createData: createSampleData,
        createOverrides: ({ notifier }) => ({
            notifier: {
                ...notifier,
                getPermissionStatus: async () => "denied",
                requestPermission: async () => "denied"
            }
        })
    },
    databaseFailure: {
        createOverrides: () => ({
            openSqliteClient: async () => {
                throw new Error("database disk image is malformed");
            }
        })
    }
};

const getScenario = (scenarioName) => {
    if (!scenarioName) return {};
    if (scenarioName in SCENARIOS) return SCENARIOS[scenarioName];

    throw new RangeError(
        `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received ${scenarioName}`
    );
};

/**
 * Returns the environment's services with the fake store and the scenario applied.
 * environment.overrides, { data, billing }, is how a browser test adjusts a scenario.
 */
export const applyScenario = ({
    scenarioName,
    createServices,
    storage,
    overrides = {}
}) => {
    const scenario = getScenario(scenarioName);
    const storageName = `sunwake-${scenarioName ?? "dev"}`;
    const services = createServices(`${storageName}.db`);

    const openSeededClient = async () => {
        const client = await services.openSqliteClient();
        const database = await openDatabase(client);

        if ((scenario.createData || overrides.data) && !readUserData(database).settings) {
            const timeZone = services.getDeviceTimeZone();
            const scenarioData = scenario.createData?.(
                getLocalDate(Date.now(), timeZone),
                timeZone
            );

            replaceUserData(
                database,
                createUserData({ ...scenarioData, ...overrides.data })
            );
        }
        return client;
    };

    return {
        ...services,
        openSqliteClient: openSeededClient,
        billing: createFakeBilling({
            storage,
            storageKey: `${storageName}.purchase`,
            ...scenario.billing,
            ...overrides.billing
        }),
        ...scenario.createOverrides?.(services)
    };
};
