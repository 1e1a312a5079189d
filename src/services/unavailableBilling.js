import { NO_ENTITLEMENT } from "@/domain/entitlement/entitlement";

const rejectAsUnavailable = async () => {
    throw new Error("No store billing implementation is connected to this build.");
};

/** The release has no billing library; docs/releasing.md describes how to connect one. */
export const unavailableBilling = {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: async () => NO_ENTITLEMENT
};
