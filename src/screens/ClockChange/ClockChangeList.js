import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import EventRow from "@/components/events/EventRow";
import { isClockChange } from "@/domain/events/upcomingEvents";
import { selectUpcomingEvents } from "@/state/selectors/eventSelectors";

const ClockChangeList = () => {
    const events = useSelector(selectUpcomingEvents);

    return (
        <ListGroup title="Coming up">
            {events.filter(isClockChange).map((event) => (
                <EventRow key={event.key} event={event} />
            ))}
        </ListGroup>
    );
};

export default ClockChangeList;
