import { useClockSync } from "@/hooks/useClockSync";
import { useEntitlementSync } from "@/hooks/useEntitlementSync";
import { useNotificationResponse } from "@/hooks/useNotificationResponse";
import { usePlanCompletion } from "@/hooks/usePlanCompletion";
import { useReminderSync } from "@/hooks/useReminderSync";

/** Runs the app-wide effects in a leaf, so that their updates re-render no screen. */
const BackgroundTasks = () => {
    useClockSync();
    useEntitlementSync();
    usePlanCompletion();
    useReminderSync();
    useNotificationResponse();

    return null;
};

export default BackgroundTasks;
