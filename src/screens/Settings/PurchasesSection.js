import ListGroup from "@/components/ListGroup";
import PurchaseNotice from "@/components/PurchaseNotice";
import { usePurchases } from "@/hooks/usePurchases";

import ActionRow from "./ActionRow";

const PurchasesSection = () => {
    const { status, isBusy, startRestore } = usePurchases();

    return (
        <>
            <ListGroup title="Purchases">
                <ActionRow
                    icon="refresh-outline"
                    title="Restore purchases"
                    subtitle="If you bought Plus with this store account"
                    isBusy={isBusy}
                    onPress={startRestore}
                />
            </ListGroup>
            <PurchaseNotice status={status} />
        </>
    );
};

export default PurchasesSection;
