import { useSelector } from "react-redux";

import Notice from "@/components/Notice";
import { findTimeZoneMismatchMin } from "@/domain/places/timeZoneMismatch";
import { selectCurrentTime } from "@/state/reducers/clockReducer";
import { formatDuration } from "@/utils/formatDuration";
import { formatTimeZoneName } from "@/utils/formatTime";

const TimeZoneWarning = ({ location }) => {
    const now = useSelector(selectCurrentTime);
    const mismatchMin = findTimeZoneMismatchMin(location, now);

    if (mismatchMin === null) return null;

    return (
        <Notice
            role="alert"
            icon="warning-outline"
            title="Check the time zone"
            message={`Clocks in ${formatTimeZoneName(location.timeZone)} are ${formatDuration(mismatchMin)} from the sun at this longitude. The zone may be wrong, or East and West swapped.`}
        />
    );
};

export default TimeZoneWarning;
