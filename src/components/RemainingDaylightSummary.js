import { useMemo } from "react";
import { useSelector } from "react-redux";

import { calculateRemainingDaylight } from "@/domain/sun/remainingDaylight";
import { calculateSunDay } from "@/domain/sun/sunDay";
import { selectHour24, selectPrimaryWakeTime } from "@/state/reducers/settingsReducer";
import { formatRemainingDaylightNote } from "@/utils/formatSun";
import { formatClockTime } from "@/utils/formatTime";

import RemainingDaylightFigure from "./RemainingDaylightFigure";
import Text from "./Text";

/** The daylight left on date after the first of settings.wakeTimes. */
const RemainingDaylightSummary = ({ place, date, variant = "value" }) => {
    const wakeTime = useSelector(selectPrimaryWakeTime);
    const hour24 = useSelector(selectHour24);
    const sunDay = useMemo(() => calculateSunDay(place, date), [place, date]);
    const daylight = useMemo(
        () => calculateRemainingDaylight(place, date, wakeTime),
        [place, date, wakeTime]
    );
    const note = formatRemainingDaylightNote(daylight, sunDay);
    const textVariant = variant === "display" ? "body" : "caption";

    return (
        <>
            <RemainingDaylightFigure daylight={daylight} variant={variant} />
            <Text variant={textVariant} color="textSecondary">
                {`after waking at ${formatClockTime(wakeTime, hour24)}`}
            </Text>
            {note && (
                <Text variant={textVariant} color="textSecondary">
                    {note}
                </Text>
            )}
        </>
    );
};

export default RemainingDaylightSummary;
