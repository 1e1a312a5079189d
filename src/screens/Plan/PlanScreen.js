import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";

const PlanScreen = () => <Screen header={<TabHeader title="Plan" />} />;

export default PlanScreen;
