import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";

const NightEditorScreen = () => <Screen header={<TabHeader title="Night" />} />;

export default NightEditorScreen;
