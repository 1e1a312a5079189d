import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";

const UpgradeScreen = () => <Screen header={<TabHeader title="Sunwake Plus" />} />;

export default UpgradeScreen;
