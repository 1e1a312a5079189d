import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";

const LearnScreen = () => <Screen header={<TabHeader title="Learn" />} />;

export default LearnScreen;
