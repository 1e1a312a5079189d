import { useSelector } from "react-redux";

import Button from "@/components/Button";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatClockTime } from "@/utils/formatTime";

import ButtonRow from "./ButtonRow";
import PlanHero from "./PlanHero";
import { usePlanCommands } from "./usePlanCommands";

const CompletedHero = ({ overview, onNewPlanPress }) => {
    const hour24 = useSelector(selectHour24);
    const { handleRestartPress } = usePlanCommands(overview);
    const { plan, status, latestWake } = overview;
    const isReached = status === "reached";
    const message = latestWake
        ? `You last woke at ${formatClockTime(latestWake.wakeTime, hour24)}.`
        : "No wake time was logged during this plan.";

    return (
        <PlanHero
            variant={isReached ? "dawn" : "night"}
            title={isReached ? "Target reached" : "Schedule finished"}
            wakeTime={plan.targetWake}
            message={isReached ? message : `That was your target. ${message}`}
        >
            <ButtonRow>
                {!isReached && (
                    <Button
                        label="Restart"
                        tone="sleep"
                        isCompact
                        onPress={handleRestartPress}
                    />
                )}
                <Button
                    label="New plan"
                    variant={isReached ? "filled" : "tinted"}
                    tone="sleep"
                    isCompact
                    onPress={onNewPlanPress}
                />
            </ButtonRow>
        </PlanHero>
    );
};

export default CompletedHero;
