import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import { getOffsetMin } from "@/domain/time/timeZone";
import { selectCurrentTime } from "@/state/reducers/clockReducer";
import { formatTimeZoneName, formatUtcOffset } from "@/utils/formatTime";

const TimeZoneDetails = ({ timeZone, clockChange }) => {
    const offsetMin = useSelector((state) =>
        getOffsetMin(timeZone, selectCurrentTime(state))
    );

    return (
        <ListGroup>
            <ListRow title="Time zone" value={formatTimeZoneName(timeZone)} />
            <ListRow title="Offset now" value={formatUtcOffset(offsetMin)} />
            {clockChange && (
                <ListRow
                    title="After the change"
                    value={formatUtcOffset(offsetMin + clockChange.shiftMin)}
                />
            )}
        </ListGroup>
    );
};

export default TimeZoneDetails;
