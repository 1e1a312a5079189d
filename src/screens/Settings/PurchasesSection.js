import ListGroup from "@/components/ListGroup";
import PurchaseNotice from "@/components/PurchaseNotice";
import { usePurchases } from "@/hooks/usePurchases";

import ActionRow from "./ActionRow";

const PurchasesSection = () => {
    const { status, isBusy, restore } = usePurchases();

    return (
        <>
            <ListGroup title="Purchases">
                <ActionRow
                    icon="refresh-outline"
                    title="Restore purchases"
                    subtitle="If you bought Plus with this store account"
                    isBusy={isBusy}
                    onPress={restore}
                />
            </ListGroup>
            <PurchaseNotice status={status} />
        </>
    );
};

export default PurchasesSection;
