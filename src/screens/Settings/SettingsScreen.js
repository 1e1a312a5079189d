import Columns from "@/components/layout/Columns";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";

import AboutSection from "./AboutSection";
import BackupSection from "./BackupSection";
import CreditsSection from "./CreditsSection";
import CsvSection from "./CsvSection";
import DisplaySection from "./DisplaySection";
import PlusCard from "./PlusCard";
import PrivacySection from "./PrivacySection";
import PurchasesSection from "./PurchasesSection";
import ThemePicker from "./ThemePicker";

const SettingsScreen = () => (
    <Screen hasColumns header={<StackHeader title="Settings" />}>
        <Columns
            left={
                <>
                    <PlusCard />
                    <ThemePicker />
                    <DisplaySection />
                    <PurchasesSection />
                </>
            }
            right={
                <>
                    <BackupSection />
                    <CsvSection />
                    <PrivacySection />
                    <AboutSection />
                    <CreditsSection />
                </>
            }
        />
    </Screen>
);

export default SettingsScreen;
