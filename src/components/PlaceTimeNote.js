import { useSelector } from "react-redux";

import { hasSameOffset } from "@/domain/time/timeZone";
import { selectCurrentTime, selectDeviceTimeZone } from "@/state/reducers/clockReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatTime } from "@/utils/formatTime";

import Text from "./Text";

/** Shows the place's own time while its offset differs from the device's. */
const PlaceTimeNote = ({ place, ...textProps }) => {
    const now = useSelector(selectCurrentTime);
    const deviceTimeZone = useSelector(selectDeviceTimeZone);
    const hour24 = useSelector(selectHour24);

    if (hasSameOffset(place.timeZone, deviceTimeZone, now)) return null;

    return (
        <Text variant="caption" color="textSecondary" {...textProps}>
            {`Local time ${formatTime(now, place.timeZone, hour24)}`}
        </Text>
    );
};

export default PlaceTimeNote;
