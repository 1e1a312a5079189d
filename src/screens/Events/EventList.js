import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import EventRow from "@/components/events/EventRow";
import { getYear } from "@/domain/time/calendarDate";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { selectSeasonMode, selectUpcomingEvents } from "@/state/selectors/eventSelectors";
import { formatEventDetail } from "@/utils/formatEvent";

const EventList = ({ timeZone }) => {
    const events = useSelector(selectUpcomingEvents);
    const seasonMode = useSelector(selectSeasonMode);
    const hour24 = useSelector(selectHour24);
    const years = [...new Set(events.map((event) => getYear(event.date)))];

    return years.map((year) => (
        <ListGroup key={year} title={`Coming up in ${year}`}>
            {events
                .filter((event) => getYear(event.date) === year)
                .map((event) => (
                    <EventRow
                        key={event.key}
                        event={event}
                        detail={formatEventDetail(event, {
                            timeZone,
                            hour24,
                            seasonMode
                        })}
                    />
                ))}
        </ListGroup>
    ));
};

export default EventList;
