import { useSelector } from "react-redux";

import Button from "@/components/Button";
import { calculateTargetWake } from "@/domain/rhythm/planSchedule";
import { selectDeviceDate } from "@/state/reducers/clockReducer";

import PlanHero from "./PlanHero";
import { formatStepPosition } from "./formatPlan";
import { usePlanCommands } from "./usePlanCommands";

const PausedHero = ({ overview }) => {
    const today = useSelector(selectDeviceDate);
    const { handleResumePress } = usePlanCommands(overview);

    return (
        <PlanHero
            variant="night"
            title={`${formatStepPosition(overview.plan, today)} · paused at`}
            wakeTime={calculateTargetWake(overview.plan, today)}
            message="Take your time. The plan goes on from this step."
        >
            <Button
                label="Resume"
                icon="play"
                tone="sleep"
                isCompact
                onPress={handleResumePress}
            />
        </PlanHero>
    );
};

export default PausedHero;
