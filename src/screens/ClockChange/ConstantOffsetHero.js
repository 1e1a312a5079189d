import { useSelector } from "react-redux";

import Text from "@/components/Text";
import { getLocalClockTime } from "@/domain/time/localTime";
import { selectCurrentTime } from "@/state/reducers/clockReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatClockTime } from "@/utils/formatTime";

import ClockHero from "./ClockHero";

const ConstantOffsetHero = ({ timeZone }) => {
    const clockTime = getLocalClockTime(useSelector(selectCurrentTime), timeZone);
    const localTime = formatClockTime(clockTime, useSelector(selectHour24));

    return (
        <ClockHero label={`A clock that shows ${localTime}`} clockTime={clockTime}>
            <Text variant="value" align="center">
                No clock changes in this zone.
            </Text>
            <Text color="textSecondary" align="center">
                {`It is ${localTime} there now.`}
            </Text>
        </ClockHero>
    );
};

export default ConstantOffsetHero;
