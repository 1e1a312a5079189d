import { useSelector } from "react-redux";

import Columns from "@/components/layout/Columns";
import { selectDeviceDate } from "@/state/reducers/clockReducer";

import CompletedHero from "./CompletedHero";
import PausedHero from "./PausedHero";
import PlanActions from "./PlanActions";
import PlanChart from "./PlanChart";
import RestartPrompt from "./RestartPrompt";
import StepSchedule from "./StepSchedule";
import TargetHero from "./TargetHero";

const HEROES = {
    upcoming: TargetHero,
    running: TargetHero,
    paused: PausedHero,
    reached: CompletedHero,
    finished: CompletedHero
};

const PlanOverview = ({ overview, onNewPlanPress }) => {
    const today = useSelector(selectDeviceDate);
    const { scheduledPlan, status, observedWakes, latestWake, isCompleted, isBehind } =
        overview;
    const Hero = HEROES[status];

    return (
        <Columns
            left={
                <>
                    <Hero overview={overview} onNewPlanPress={onNewPlanPress} />
                    {/* The key brings a dismissed prompt back with the next logged date. */}
                    {isBehind && (
                        <RestartPrompt key={latestWake.date} overview={overview} />
                    )}
                    <PlanChart
                        plan={scheduledPlan}
                        observedWakes={observedWakes}
                        today={today}
                    />
                </>
            }
            right={
                <>
                    <StepSchedule
                        plan={scheduledPlan}
                        today={today}
                        isCompleted={isCompleted}
                        footer={
                            status === "paused"
                                ? "These dates apply if you resume today."
                                : null
                        }
                    />
                    {!isCompleted && <PlanActions overview={overview} />}
                </>
            }
        />
    );
};

export default PlanOverview;
