import DashboardCard from "@/components/DashboardCard";

const LastNightCard = () => (
    <DashboardCard title="Last night" icon="moon" href="/sleep" />
);

export default LastNightCard;
