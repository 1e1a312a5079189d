import { NO_ENTITLEMENT } from "@/domain/entitlement/entitlement";
import { DAY_MS } from "@/domain/time/units";

import { simulateLatency } from "./simulateLatency";

const PRODUCTS = [
    { id: "plus.monthly", kind: "monthly", price: "€1.99", trialDays: 7 },
    { id: "plus.yearly", kind: "yearly", price: "€11.99", trialDays: 0 },
    { id: "plus.lifetime", kind: "lifetime", price: "€29.99", trialDays: 0 }
];

const PERIOD_DAYS = { monthly: 30, yearly: 365 };

const createEntitlement = ({ id, kind, trialDays }) => ({
    plus: true,
    productId: id,
    kind,
    expiresAt:
        kind === "lifetime"
            ? null
            : new Date(
                  Date.now() + (trialDays || PERIOD_DAYS[kind]) * DAY_MS
              ).toISOString()
});

export const createLifetimeEntitlement = () => createEntitlement(PRODUCTS[2]);

/**
 * outcome is the result of a purchase: "succeed", "cancel", "defer" (awaiting approval) or
 * "fail", which also fails a restore. With isAvailable false, every call fails. delayMs
 * slows a purchase or restore, and productsDelayMs the product list. With `storage`,
 * purchases are remembered across launches under storageKey.
 */
export const createFakeBilling = ({
    outcome = "succeed",
    entitlement = NO_ENTITLEMENT,
    isAvailable = true,
    delayMs = 0,
    productsDelayMs = 0,
    storage,
    storageKey
} = {}) => {
    let currentEntitlement =
        JSON.parse(storage?.getItem(storageKey) ?? "null") ?? entitlement;

    const contactStore = async (latencyMs) => {
        await simulateLatency(latencyMs);
        if (!isAvailable) throw new Error("The fake store is configured as unavailable.");
    };

    const startTransaction = async () => {
        await contactStore(delayMs);
        if (outcome === "fail") throw new Error("The fake store is configured to fail.");
    };

    return {
        getProducts: async () => {
            await contactStore(productsDelayMs);
            return PRODUCTS;
        },

        getEntitlement: async () => {
            await contactStore(0);
            return currentEntitlement;
        },

        purchase: async (productId) => {
            await startTransaction();
            if (outcome === "cancel") return null;
            if (outcome === "defer") return NO_ENTITLEMENT;

            currentEntitlement = createEntitlement(
                PRODUCTS.find(({ id }) => id === productId)
            );
            storage?.setItem(storageKey, JSON.stringify(currentEntitlement));
            return currentEntitlement;
        },

        restore: async () => {
            await startTransaction();
            return currentEntitlement;
        }
    };
};
