import EmptyState from "@/components/EmptyState";

const SleepStats = () => (
    <EmptyState
        icon="stats-chart"
        sky="night"
        title="Log at least 3 nights to see stats."
    />
);

export default SleepStats;
