import { useSelector } from "react-redux";

import LockedState from "@/components/LockedState";
import Columns from "@/components/layout/Columns";
import { selectSuggestedPlan } from "@/state/selectors/rhythmSelectors";

import PlanChart from "./PlanChart";
import PlanPreview from "./PlanPreview";

const LockedPlanner = ({ hasPlan }) => {
    const examplePlan = useSelector(selectSuggestedPlan);

    return (
        <Columns
            left={
                <LockedState
                    feature="rhythm"
                    title="Move your mornings, gently"
                    message={
                        hasPlan
                            ? "Your plan is kept, and returns with Sunwake Plus."
                            : "Shift your wake time in small steps, without cutting your sleep short."
                    }
                />
            }
            right={
                <>
                    <PlanPreview title="For example" plan={examplePlan} />
                    <PlanChart plan={examplePlan} />
                </>
            }
        />
    );
};

export default LockedPlanner;
