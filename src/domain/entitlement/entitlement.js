import { DAY_MS } from "../time/units";

const GRACE_PERIOD_MS = 7 * DAY_MS;

export const NO_ENTITLEMENT = {
    plus: false,
    productId: null,
    kind: null,
    expiresAt: null
};

/**
 * The entitlement is the store's latest answer, so a negative answer locks at once. A
 * positive one that could not be renewed holds until 7 days after expiresAt.
 */
export const isEntitlementActive = (entitlement, timestamp) => {
    if (!entitlement.plus) return false;
    if (entitlement.kind === "lifetime" || entitlement.expiresAt === null) return true;

    return timestamp <= Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
};
