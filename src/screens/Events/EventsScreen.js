import { useSelector } from "react-redux";

import NoPlaceState from "@/components/NoPlaceState";
import Columns from "@/components/layout/Columns";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import { useLayout } from "@/hooks/useLayout";
import { selectSelectedPlace } from "@/state/reducers/placesReducer";
import { selectDailyReminders } from "@/state/reducers/remindersReducer";

import DailyReminderList from "./DailyReminderList";
import EventList from "./EventList";
import NextEventHero from "./NextEventHero";

const EventsScreen = () => {
    const { isWide } = useLayout();
    const place = useSelector(selectSelectedPlace);
    const dailyReminders = useSelector(selectDailyReminders);
    const header = <StackHeader title="Events" detail={place?.name} />;

    if (!place) {
        return (
            <Screen header={header}>
                <NoPlaceState />
                {/* The bedtime reminder needs no place, so it must stay reachable. */}
                {dailyReminders.bedtime.enabled && (
                    <DailyReminderList kinds={["bedtime"]} />
                )}
            </Screen>
        );
    }

    const dailyReminderList = <DailyReminderList kinds={Object.keys(dailyReminders)} />;

    // In one column, the events come directly after their countdown.
    return (
        <Screen hasColumns header={header}>
            <Columns
                left={
                    <>
                        <NextEventHero />
                        {isWide && dailyReminderList}
                    </>
                }
                right={
                    <>
                        <EventList timeZone={place.timeZone} />
                        {!isWide && dailyReminderList}
                    </>
                }
            />
        </Screen>
    );
};

export default EventsScreen;
