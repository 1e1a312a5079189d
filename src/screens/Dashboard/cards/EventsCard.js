import DashboardCard from "@/components/DashboardCard";

const EventsCard = () => (
    <DashboardCard title="Upcoming" icon="notifications" href="/events" />
);

export default EventsCard;
