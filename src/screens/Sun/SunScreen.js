import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";

const SunScreen = () => <Screen header={<TabHeader title="Sun" />} />;

export default SunScreen;
