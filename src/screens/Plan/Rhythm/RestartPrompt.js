import { useState } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Notice from "@/components/Notice";
import { getPlanDirection } from "@/domain/rhythm/planSchedule";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { restartPlan } from "@/state/reducers/plansReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatClockTime } from "@/utils/formatTime";

import ButtonRow from "./ButtonRow";

const RestartPrompt = ({ overview: { plan, latestWake } }) => {
    const guardedDispatch = useGuardedDispatch();
    const hour24 = useSelector(selectHour24);
    const [isDismissed, setIsDismissed] = useState(false);
    const comparison = getPlanDirection(plan) < 0 ? "later" : "earlier";

    if (isDismissed) return null;

    return (
        <Notice
            icon="refresh"
            title="Restart?"
            message={`Your last three wake times were ${comparison} than planned. The steps can begin again from where you are.`}
        >
            <ButtonRow>
                <Button
                    label={`Restart from ${formatClockTime(latestWake.wakeTime, hour24)}`}
                    isCompact
                    onPress={() => guardedDispatch(restartPlan(plan))}
                />
                <Button
                    label="Not now"
                    variant="tinted"
                    isCompact
                    onPress={() => setIsDismissed(true)}
                />
            </ButtonRow>
        </Notice>
    );
};

export default RestartPrompt;
