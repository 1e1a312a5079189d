import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";

const SleepScreen = () => <Screen header={<TabHeader title="Sleep" />} />;

export default SleepScreen;
