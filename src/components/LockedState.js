import { usePlusGate } from "@/hooks/usePlusGate";

import Button from "./Button";
import EmptyState from "./EmptyState";

/** Replaces a paid screen for a free user; usePlusGate lists the values of feature. */
const LockedState = ({ feature, title, message }) => {
    const { requirePlus } = usePlusGate();

    return (
        <EmptyState icon="lock-closed" sky="dusk" title={title} message={message}>
            <Button label="See Sunwake Plus" onPress={() => requirePlus(feature)} />
        </EmptyState>
    );
};

export default LockedState;
