import { useClockSync } from "@/hooks/useClockSync";
import { useEntitlementSync } from "@/hooks/useEntitlementSync";
import { useNotificationResponse } from "@/hooks/useNotificationResponse";
import { useReminderSync } from "@/hooks/useReminderSync";

/** Runs the app-wide effects in a leaf, so that their updates re-render no screen. */
const BackgroundTasks = () => {
    useClockSync();
    useEntitlementSync();
    useReminderSync();
    useNotificationResponse();

    return null;
};

export default BackgroundTasks;
