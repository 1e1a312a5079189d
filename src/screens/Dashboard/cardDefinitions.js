import ClockChangeCard from "./cards/ClockChangeCard";
import DaylightLeftCard from "./cards/DaylightLeftCard";
import EventsCard from "./cards/EventsCard";
import LastNightCard from "./cards/LastNightCard";
import SeasonCard from "./cards/SeasonCard";
import SolsticeCard from "./cards/SolsticeCard";
import TodayCard from "./cards/TodayCard";

// Keyed by the ids in settings.cardOrder. Every Component receives { place, date }.
export const CARD_DEFINITIONS = {
    today: { name: "Today", icon: "sunny", Component: TodayCard },
    daylightLeft: {
        name: "Daylight left",
        icon: "hourglass",
        Component: DaylightLeftCard,
        isCompact: true
    },
    lastNight: {
        name: "Last night",
        icon: "moon",
        Component: LastNightCard,
        isCompact: true
    },
    season: { name: "Season", icon: "leaf", Component: SeasonCard },
    solstice: {
        name: "Longest or shortest day",
        icon: "calendar",
        Component: SolsticeCard,
        isCompact: true
    },
    clockChange: {
        name: "Clock change",
        icon: "time",
        Component: ClockChangeCard,
        isCompact: true
    },
    events: { name: "Upcoming events", icon: "notifications", Component: EventsCard }
};
