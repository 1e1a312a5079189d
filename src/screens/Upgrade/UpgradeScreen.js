import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import Columns from "@/components/layout/Columns";
import SkyScreen from "@/components/layout/SkyScreen";
import { usePurchases } from "@/hooks/usePurchases";
import { selectIsPlus } from "@/state/reducers/entitlementReducer";

import BenefitList from "./BenefitList";
import Offer from "./Offer";
import PlusConfirmation from "./PlusConfirmation";
import UpgradeHero from "./UpgradeHero";
import { getTagline } from "./benefits";

const UpgradeScreen = () => {
    const { feature } = useLocalSearchParams();
    const isPlus = useSelector(selectIsPlus);
    const purchases = usePurchases();
    const tagline = isPlus ? "Thank you for supporting Sunwake." : getTagline(feature);

    return (
        <SkyScreen hasColumns hero={<UpgradeHero tagline={tagline} isPlus={isPlus} />}>
            <Columns
                left={<BenefitList feature={feature} />}
                right={
                    isPlus ? (
                        <PlusConfirmation status={purchases.status} />
                    ) : (
                        <Offer purchases={purchases} />
                    )
                }
            />
        </SkyScreen>
    );
};

export default UpgradeScreen;
