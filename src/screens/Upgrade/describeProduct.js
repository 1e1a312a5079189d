import { PLAN_NAMES } from "@/utils/formatEntitlement";
import { formatCount } from "@/utils/formatNumber";

const PERIODS = { monthly: "month", yearly: "year" };

/** Returns { name, billing, actionLabel, terms } for a product of the store. */
export const describeProduct = ({ kind, price, trialDays }) => {
    const name = PLAN_NAMES[kind];

    if (kind === "lifetime") {
        return {
            name,
            billing: "Pay once",
            actionLabel: `Buy for ${price}`,
            terms: `One payment of ${price}. Nothing renews.`
        };
    }

    const renewal = `${price} a ${PERIODS[kind]}. Renews until you cancel.`;
    if (trialDays > 0) {
        return {
            name,
            billing: `${formatCount(trialDays, "day")} free, then billed ${kind}`,
            actionLabel: `Start ${formatCount(trialDays, "free day")}`,
            terms: `Then ${renewal}`
        };
    }
    return {
        name,
        billing: `Billed once a ${PERIODS[kind]}`,
        actionLabel: `Subscribe for ${price}`,
        terms: renewal
    };
};
