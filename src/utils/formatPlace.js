import { HEMISPHERE_LETTERS } from "@/domain/places/coordinates";

import { formatTimeZoneName } from "./formatTime";
import { joinPhrases } from "./joinPhrases";

const formatCoordinate = (degrees, axis) => {
    const { positive, negative } = HEMISPHERE_LETTERS[axis];

    return `${Math.abs(degrees).toFixed(2)}° ${degrees < 0 ? negative : positive}`;
};

/** Returns "33.87° S, 151.21° E · Australia/Sydney". */
export const formatLocation = ({ lat, lng, timeZone }) =>
    `${formatCoordinate(lat, "lat")}, ${joinPhrases([formatCoordinate(lng, "lng"), formatTimeZoneName(timeZone)])}`;

/** Returns "Illinois, United States", without a region that only repeats the city's name. */
export const formatArea = ({ name, region, country }) =>
    [region !== name && region, country].filter(Boolean).join(", ");
