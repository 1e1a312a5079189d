import { readUserData } from "@/database/queries";
import { NO_ENTITLEMENT } from "@/domain/entitlement/entitlement";
import { createAppStore } from "@/state/createAppStore";
import { syncClock } from "@/state/reducers/clockReducer";
import {
    purchaseProduct,
    refreshEntitlement,
    restorePurchases,
    selectIsPlus
} from "@/state/reducers/entitlementReducer";
import { selectPlusSummary } from "@/state/selectors/entitlementSelectors";
import { selectPaletteName } from "@/state/selectors/themeSelectors";

import {
    createFakeBilling,
    createLifetimeEntitlement
} from "../../dev/fakes/fakeBilling";
import { createSampleData, createSamplePlan } from "../../dev/sampleData";
import { createTestStore } from "../support/createTestStore";

const MONTHLY = {
    plus: true,
    productId: "plus.monthly",
    kind: "monthly",
    expiresAt: "2027-05-01T12:00:00.000Z"
};

/** Returns the result of createTestStore after a first check that answered `entitlement`. */
const createEntitledStore = async (entitlement, data) => {
    const context = await createTestStore({
        data,
        services: { billing: createFakeBilling({ entitlement }) }
    });

    await context.store.dispatch(refreshEntitlement());
    return context;
};

const checkEntitlement = ({ store, services }, storeAnswer) => {
    services.billing.getEntitlement = async () => storeAnswer;
    return store.dispatch(refreshEntitlement());
};

const checkEntitlementOffline = ({ store, services }, now) => {
    services.billing.getEntitlement = () => Promise.reject(new Error("Network is down."));
    jest.setSystemTime(new Date(now));
    store.dispatch(syncClock());
    return store.dispatch(refreshEntitlement());
};

describe("while the store is unreachable", () => {
    test("keeps Plus until exactly 7 days after expiresAt", async () => {
        const context = await createEntitledStore(MONTHLY);

        await checkEntitlementOffline(context, "2027-05-08T12:00:00Z");

        expect(selectIsPlus(context.store.getState())).toBe(true);
    });

    test("locks 7 days and 1 minute after expiresAt", async () => {
        const context = await createEntitledStore(MONTHLY);

        await checkEntitlementOffline(context, "2027-05-08T12:01:00Z");

        expect(selectIsPlus(context.store.getState())).toBe(false);
    });

    test("never ends a lifetime unlock", async () => {
        const context = await createEntitledStore(createLifetimeEntitlement());

        await checkEntitlementOffline(context, "2077-01-01T00:00:00Z");

        expect(selectIsPlus(context.store.getState())).toBe(true);
    });

    test("describes the grace period without a past date", async () => {
        const context = await createEntitledStore(MONTHLY);

        await checkEntitlementOffline(context, "2027-05-03T12:00:00Z");

        expect(selectPlusSummary(context.store.getState())).toBe(
            "Monthly plan, waiting for the store to renew it"
        );
    });
});

describe("a lapse", () => {
    test("locks at once, even before expiresAt", async () => {
        const context = await createEntitledStore(MONTHLY);

        await checkEntitlement(context, NO_ENTITLEMENT);

        expect(selectIsPlus(context.store.getState())).toBe(false);
    });

    test("changes no user data", async () => {
        const context = await createEntitledStore(MONTHLY, {
            ...createSampleData("2027-04-14"),
            plans: [createSamplePlan("2027-04-14")],
            settings: { theme: "ocean" }
        });
        const expectedData = readUserData(context.database);

        await checkEntitlement(context, NO_ENTITLEMENT);

        expect(readUserData(context.database)).toEqual(expectedData);
    });

    test.each([
        ["dawn", "light"],
        ["forest", "light"],
        ["dusk", "dark"],
        ["ocean", "dark"]
    ])("shows the %s theme as %s", async (theme, expectedPalette) => {
        const context = await createEntitledStore(MONTHLY, { settings: { theme } });

        await checkEntitlement(context, NO_ENTITLEMENT);

        expect(selectPaletteName(context.store.getState())).toBe(expectedPalette);
    });

    test("ends with the paid theme back on renewal", async () => {
        const context = await createEntitledStore(MONTHLY, {
            settings: { theme: "ocean" }
        });
        await checkEntitlement(context, NO_ENTITLEMENT);

        await checkEntitlement(context, MONTHLY);

        expect(selectPaletteName(context.store.getState())).toBe("ocean");
    });
});

describe("a purchase", () => {
    test("is cached for the next launch", async () => {
        const { store, database, services } = await createTestStore();

        await store.dispatch(purchaseProduct("plus.yearly"));

        expect(selectIsPlus(createAppStore(database, services).getState())).toBe(true);
    });

    test("is not overwritten by a slower, earlier check", async () => {
        const { store, services } = await createTestStore();
        services.billing.getEntitlement = () =>
            new Promise((resolve) => setTimeout(resolve, 5000, NO_ENTITLEMENT));
        const checkPromise = store.dispatch(refreshEntitlement());
        await store.dispatch(purchaseProduct("plus.monthly"));

        jest.advanceTimersByTime(5000);
        await checkPromise;

        expect(selectIsPlus(store.getState())).toBe(true);
    });

    test("unlocks Plus even if the cache cannot be written", async () => {
        const { store, rejectWrites } = await createTestStore();
        rejectWrites();

        await store.dispatch(purchaseProduct("plus.monthly"));

        expect(selectIsPlus(store.getState())).toBe(true);
    });
});

test("a restore succeeds even if the cache cannot be written", async () => {
    const { store, services, rejectWrites } = await createTestStore();
    services.billing.restore = async () => createLifetimeEntitlement();
    rejectWrites();

    expect(await store.dispatch(restorePurchases())).toBe("restored");
});

test("a failed restore keeps the cached entitlement", async () => {
    const { store, services } = await createEntitledStore(MONTHLY);
    services.billing.restore = () => Promise.reject(new Error("Network is down."));

    await expect(store.dispatch(restorePurchases())).rejects.toThrow();

    expect(selectIsPlus(store.getState())).toBe(true);
});
