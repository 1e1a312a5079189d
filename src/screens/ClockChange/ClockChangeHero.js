import { useSelector } from "react-redux";

import Text from "@/components/Text";
import DayCountdownFigure from "@/components/events/DayCountdownFigure";
import { getClockJump } from "@/domain/events/clockChangeEffects";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { getLocalDate } from "@/domain/time/localTime";
import { selectPlaceDate } from "@/state/reducers/placesReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatDate } from "@/utils/formatDate";
import {
    formatClockChangeDetail,
    formatClockDirection,
    formatClockJump
} from "@/utils/formatEvent";

import ClockHero from "./ClockHero";

const ClockChangeHero = ({ clockChange, timeZone }) => {
    const today = useSelector(selectPlaceDate);
    const hour24 = useSelector(selectHour24);
    const date = getLocalDate(clockChange.timestamp, timeZone);

    return (
        <ClockHero
            label={`A clock on which ${formatClockJump(clockChange, timeZone, hour24)}`}
            clockTime={getClockJump(clockChange, timeZone).to}
            shiftMin={clockChange.shiftMin}
        >
            <Text variant="bodyStrong" align="center">
                {formatClockDirection(clockChange.shiftMin)}
            </Text>
            <DayCountdownFigure
                variant="display"
                align="center"
                dayCount={countDaysBetween(today, date)}
            />
            <Text variant="bodyStrong" align="center">
                {formatDate(date, "EEEE d MMMM yyyy")}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
                {formatClockChangeDetail(clockChange, timeZone, hour24)}
            </Text>
        </ClockHero>
    );
};

export default ClockChangeHero;
