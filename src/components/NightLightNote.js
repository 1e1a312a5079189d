import { calculateWakeAfterSunriseMin } from "@/domain/sleep/nightLight";
import { formatWakeAgainstSunrise } from "@/utils/formatNight";

import Text from "./Text";

/** Names the place whose light a NightBar shows, and relates waking to its sunrise. */
const NightLightNote = ({ night, place }) => {
    if (!place) return null;

    const afterSunriseMin = calculateWakeAfterSunriseMin(night, place);

    return (
        <Text variant="caption" color="textSecondary" align="center">
            {afterSunriseMin === null
                ? `Daylight in ${place.name}`
                : `${formatWakeAgainstSunrise(afterSunriseMin)} in ${place.name}`}
        </Text>
    );
};

export default NightLightNote;
