import DashboardCard from "@/components/DashboardCard";

const SeasonCard = () => <DashboardCard title="Season" icon="leaf" href="/seasons" />;

export default SeasonCard;
