import { useState } from "react";
import { useSelector } from "react-redux";

import { selectIsPlus } from "@/state/reducers/entitlementReducer";
import { selectPlanOverview } from "@/state/selectors/rhythmSelectors";

import LockedPlanner from "./LockedPlanner";
import PlanOverview from "./PlanOverview";
import PlanSetup from "./PlanSetup";

const RhythmPlanner = () => {
    const isPlus = useSelector(selectIsPlus);
    const overview = useSelector(selectPlanOverview);
    // The id of the completed plan from which the user opened the setup form.
    const [replacedPlanId, setReplacedPlanId] = useState(null);

    if (!isPlus) return <LockedPlanner hasPlan={overview !== null} />;
    if (!overview) return <PlanSetup />;
    if (overview.isCompleted && overview.plan.id === replacedPlanId) {
        return <PlanSetup onCancel={() => setReplacedPlanId(null)} />;
    }
    return (
        <PlanOverview
            overview={overview}
            onNewPlanPress={() => setReplacedPlanId(overview.plan.id)}
        />
    );
};

export default RhythmPlanner;
