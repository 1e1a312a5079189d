import DashboardCard from "@/components/DashboardCard";

const ClockChangeCard = () => (
    <DashboardCard title="Clock change" icon="time" href="/clock-change" />
);

export default ClockChangeCard;
