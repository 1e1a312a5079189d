import Notice from "@/components/Notice";
import { formatDuration } from "@/utils/formatDuration";
import { formatWakeAgainstSunrise } from "@/utils/formatNight";

/** sunrise is a result of calculateSunriseStatistics. */
const SunriseNotice = ({ sunrise }) =>
    sunrise && (
        <Notice
            icon="sunny-outline"
            title={formatWakeAgainstSunrise(Math.round(sunrise.afterSunriseMin))}
            message={`That left ${formatDuration(sunrise.sunUpMin)} of daylight a day, on average.`}
        />
    );

export default SunriseNotice;
