import { NO_ENTITLEMENT } from "@/domain/entitlement/entitlement";
import { DAY_MS } from "@/domain/time/units";

import { simulateLatency } from "./simulateLatency";

const PRODUCTS = [
    { id: "plus.monthly", kind: "monthly", price: "€1.99", trialDays: 7 },
    { id: "plus.yearly", kind: "yearly", price: "€11.99", trialDays: 0 },
    { id: "plus.lifetime", kind: "lifetime", price: "€29.99", trialDays: 0 }
];

const PERIOD_DAYS = { monthly: 30, yearly: 365 };

const createEntitlement = ({ id, kind }) => ({
    plus: true,
    productId: id,
    kind,
    expiresAt:
        kind === "lifetime"
            ? null
            : new Date(Date.now() + PERIOD_DAYS[kind] * DAY_MS).toISOString()
});

export const createLifetimeEntitlement = () => createEntitlement(PRODUCTS[2]);

/**
 * outcome ("succeed", "cancel" or "fail") is the result of a purchase; "fail" also fails a
 * restore. With `storage`, purchases are remembered across launches under storageKey.
 */
export const createFakeBilling = ({
    outcome = "succeed",
    entitlement = NO_ENTITLEMENT,
    delayMs = 0,
    storage,
    storageKey
} = {}) => {
    let currentEntitlement =
        JSON.parse(storage?.getItem(storageKey) ?? "null") ?? entitlement;

    const contactStore = async () => {
        await simulateLatency(delayMs);
        if (outcome === "fail") throw new Error("The fake store is configured to fail.");
    };

    return {
        getProducts: async () => PRODUCTS,
        getEntitlement: async () => currentEntitlement,

        purchase: async (productId) => {
            await contactStore();
            if (outcome === "cancel") return null;

            currentEntitlement = createEntitlement(
                PRODUCTS.find(({ id }) => id === productId)
            );
            storage?.setItem(storageKey, JSON.stringify(currentEntitlement));
            return currentEntitlement;
        },

        restore: async () => {
            await contactStore();
            return currentEntitlement;
        }
    };
};
