import { formatCount } from "./formatNumber";

/** Returns "120 nights, 1 place and 0 plans" for user data or a backup. */
export const formatDataCounts = ({ nights, places, plans }) => {
    const nightCount = formatCount(nights.length, "night");
    const placeCount = formatCount(places.length, "place");
    const planCount = formatCount(plans.length, "plan");

    return `${nightCount}, ${placeCount} and ${planCount}`;
};
