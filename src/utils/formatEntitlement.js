import { getLocalDate } from "@/domain/time/localTime";

import { formatDate } from "./formatDate";

export const PLAN_NAMES = { monthly: "Monthly", yearly: "Yearly", lifetime: "Lifetime" };

/** Describes an active entitlement: "Yearly plan, active until 14 April 2028". */
export const formatEntitlement = ({ kind, expiresAt }, timestamp, timeZone) => {
    if (kind === "lifetime") return "Lifetime unlock, yours to keep";

    const plan = `${PLAN_NAMES[kind]} plan`;
    if (expiresAt === null) return plan;

    const expiryTimestamp = Date.parse(expiresAt);
    if (expiryTimestamp < timestamp) return `${plan}, waiting for the store to renew it`;

    const expiryDate = getLocalDate(expiryTimestamp, timeZone);
    return `${plan}, active until ${formatDate(expiryDate, "d\u00A0MMMM\u00A0yyyy")}`;
};
