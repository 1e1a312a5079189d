import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import Text from "@/components/Text";
import { countMinutes } from "@/domain/sun/sunTimeline";
import { getDayBounds } from "@/domain/time/localTime";
import { DAY_MIN } from "@/domain/time/units";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatDuration } from "@/utils/formatDuration";

import EventRow from "./EventRow";
import TableRow from "./TableRow";
import { describeEventRows } from "./describeEventRows";

const HEADING_PROPS = { variant: "label", color: "textSecondary" };
const HORIZON_NOTE =
    "Times are approximate and assume a free horizon. Hills, buildings and weather can shift them.";

const formatFooter = (date, timeZone) => {
    const minuteCount = countMinutes(getDayBounds(date, timeZone));

    if (minuteCount === DAY_MIN) return HORIZON_NOTE;
    return `The clocks change, so this day lasts ${formatDuration(minuteCount)}. ${HORIZON_NOTE}`;
};

const EventTable = ({ place, date, sunDay }) => {
    const hour24 = useSelector(selectHour24);
    const rows = describeEventRows(sunDay, { date, timeZone: place.timeZone, hour24 });

    return (
        <ListGroup footer={formatFooter(date, place.timeZone)}>
            <TableRow
                header={
                    <Text
                        role="heading"
                        numberOfLines={1}
                        style={styles.placeName}
                        {...HEADING_PROPS}
                    >
                        {place.name}
                    </Text>
                }
            >
                <Text align="right" {...HEADING_PROPS}>
                    Morning
                </Text>
                <Text align="right" {...HEADING_PROPS}>
                    Evening
                </Text>
            </TableRow>
            {rows.map((row) => (
                <EventRow key={row.title} {...row} />
            ))}
        </ListGroup>
    );
};

const styles = StyleSheet.create({
    placeName: { flex: 1 }
});

export default memo(EventTable);
