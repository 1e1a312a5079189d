import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import { getOffsetMin } from "@/domain/time/timeZone";
import { useLayout } from "@/hooks/useLayout";
import { selectCurrentTime } from "@/state/reducers/clockReducer";
import { formatTimeZoneName, formatUtcOffset } from "@/utils/formatTime";

const TimeZoneDetails = ({ timeZone, clockChange }) => {
    const { isLargeText } = useLayout();
    const offsetMin = useSelector((state) =>
        getOffsetMin(timeZone, selectCurrentTime(state))
    );

    // With large text, a zone's name does not fit beside its title.
    const renderRow = (title, text) =>
        isLargeText ? (
            <ListRow title={title} subtitle={text} />
        ) : (
            <ListRow title={title} value={text} />
        );

    return (
        <ListGroup>
            {renderRow("Time zone", formatTimeZoneName(timeZone))}
            {renderRow("Offset now", formatUtcOffset(offsetMin))}
            {clockChange &&
                renderRow(
                    "After the change",
                    formatUtcOffset(offsetMin + clockChange.shiftMin)
                )}
        </ListGroup>
    );
};

export default TimeZoneDetails;
