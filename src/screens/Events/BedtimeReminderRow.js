import { router } from "expo-router";
import { useSelector } from "react-redux";

import ListRow from "@/components/ListRow";
import { selectIsPlus } from "@/state/reducers/entitlementReducer";
import { selectActivePlan } from "@/state/reducers/plansReducer";
import { selectDailyReminders } from "@/state/reducers/remindersReducer";

import DailyReminderRow from "./DailyReminderRow";
import { DAILY_REMINDER_LABELS } from "./dailyReminderLabels";

/** Links to the rhythm planner until there is an active plan. */
const BedtimeReminderRow = ({ status }) => {
    const isPlus = useSelector(selectIsPlus);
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
            subtitle="Follows your rhythm plan"
            onPress={() => router.dismissTo("/plan?view=rhythm")}
        />
    );
};

export default BedtimeReminderRow;
