import { useClockSync } from "@/hooks/useClockSync";
import { useEntitlementSync } from "@/hooks/useEntitlementSync";

/** Runs the app-wide effects in a leaf, so that their updates re-render no screen. */
const BackgroundTasks = () => {
    useClockSync();
    useEntitlementSync();

    return null;
};

export default BackgroundTasks;
