import DashboardCard from "@/components/DashboardCard";

const DaylightLeftCard = () => (
    <DashboardCard title="Daylight left" icon="hourglass" href="/plan?view=daylight" />
);

export default DaylightLeftCard;
