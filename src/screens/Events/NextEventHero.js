import { View } from "react-native";
import { useSelector } from "react-redux";

import GradientCard from "@/components/GradientCard";
import Text from "@/components/Text";
import DayCountdownFigure from "@/components/events/DayCountdownFigure";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { selectPlaceDate } from "@/state/reducers/placesReducer";
import { selectUpcomingEvents } from "@/state/selectors/eventSelectors";
import { formatDate } from "@/utils/formatDate";
import { formatEventName } from "@/utils/formatEvent";

import EventTimeline from "./EventTimeline";

const NextEventHero = () => {
    const today = useSelector(selectPlaceDate);
    const events = useSelector(selectUpcomingEvents);
    const [nextEvent] = events;

    return (
        <GradientCard variant="dawn">
            <View accessible>
                <Text variant="bodyStrong">{`Next: ${formatEventName(nextEvent)}`}</Text>
                <DayCountdownFigure
                    variant="display"
                    dayCount={countDaysBetween(today, nextEvent.date)}
                />
                <Text>{formatDate(nextEvent.date, "EEEE d MMMM")}</Text>
            </View>
            <EventTimeline events={events} today={today} />
        </GradientCard>
    );
};

export default NextEventHero;
