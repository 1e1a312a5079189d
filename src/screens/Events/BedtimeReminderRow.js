import { router } from "expo-router";
import { useSelector } from "react-redux";

import ListRow from "@/components/ListRow";
import { usePlusGate } from "@/hooks/usePlusGate";
import { selectActivePlan } from "@/state/reducers/plansReducer";
import { selectDailyReminders } from "@/state/reducers/remindersReducer";

import DailyReminderRow from "./DailyReminderRow";
import { DAILY_REMINDER_LABELS } from "./dailyReminderLabels";

/** Leads to Upgrade or to the planner until there is a plan to follow. */
const BedtimeReminderRow = ({ status }) => {
    const { isPlus, requirePlus } = usePlusGate();
    const plan = useSelector(selectActivePlan);
    const { enabled } = useSelector(selectDailyReminders).bedtime;

    if (isPlus && plan) return <DailyReminderRow kind="bedtime" status={status} />;
    if (enabled) {
        const requirement = isPlus ? "a plan is active" : "you have Plus";

        return <DailyReminderRow kind="bedtime" status={`Paused until ${requirement}`} />;
    }

    return (
        <ListRow
            {...DAILY_REMINDER_LABELS.bedtime}
            subtitle="Follows an active rhythm plan"
            isLocked={!isPlus}
            onPress={() =>
                requirePlus("rhythm", () => router.navigate("/plan?view=rhythm"))
            }
        />
    );
};

export default BedtimeReminderRow;
