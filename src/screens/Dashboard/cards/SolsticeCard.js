import DashboardCard from "@/components/DashboardCard";

const SolsticeCard = () => (
    <DashboardCard title="Longest day" icon="calendar" href="/year" />
);

export default SolsticeCard;
