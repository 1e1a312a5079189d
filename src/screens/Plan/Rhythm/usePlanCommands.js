import { useSelector } from "react-redux";

import { toRestartedPlan } from "@/domain/rhythm/planLifecycle";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { useServices } from "@/hooks/useServices";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import {
    endPlan,
    pausePlan,
    restartPlan,
    resumePlan
} from "@/state/reducers/plansReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatClockTime } from "@/utils/formatTime";

const describeRestart = ({ plan, latestWake }, today, hour24) => {
    if (!latestWake) {
        return `The steps begin again today, from ${formatClockTime(plan.currentWake, hour24)}.`;
    }
    const wakeText = formatClockTime(latestWake.wakeTime, hour24);

    return toRestartedPlan(plan, latestWake, today).state === "completed"
        ? `You last woke at ${wakeText}, which meets your target, so this completes the plan.`
        : `The steps begin again today, from your latest wake time, ${wakeText}.`;
};

/** Returns the press handlers for the plan of overview. Restart and End ask first. */
export const usePlanCommands = (overview) => {
    const guardedDispatch = useGuardedDispatch();
    const { dialogs } = useServices();
    const today = useSelector(selectDeviceDate);
    const hour24 = useSelector(selectHour24);
    const { plan } = overview;

    const handleRestartPress = async () => {
        const isConfirmed = await dialogs.requestConfirmation({
            title: "Restart the plan?",
            message: describeRestart(overview, today, hour24),
            confirmLabel: "Restart"
        });

        if (isConfirmed) guardedDispatch(restartPlan(plan));
    };

    const handleEndPress = async () => {
        const isConfirmed = await dialogs.requestConfirmation({
            title: "End the plan?",
            message:
                "Your sleep log stays as it is, and you can start a new plan at any time.",
            confirmLabel: "End plan",
            isDestructive: true
        });

        if (isConfirmed) guardedDispatch(endPlan(plan));
    };

    return {
        handlePausePress: () => guardedDispatch(pausePlan(plan)),
        handleResumePress: () => guardedDispatch(resumePlan(plan)),
        handleRestartPress,
        handleEndPress
    };
};
