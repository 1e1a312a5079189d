import { useState } from "react";
import { useSelector, useStore } from "react-redux";

import Button from "@/components/Button";
import Columns from "@/components/layout/Columns";
import { planFieldsSchema } from "@/domain/schemas/planSchema";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectActivePlan, startPlan } from "@/state/reducers/plansReducer";
import { selectSuggestedPlan } from "@/state/selectors/rhythmSelectors";

import PlanChart from "./PlanChart";
import PlanForm from "./PlanForm";
import PlanPreview from "./PlanPreview";
import StepSchedule from "./StepSchedule";

const PlanSetup = ({ onCancel }) => {
    const store = useStore();
    const guardedDispatch = useGuardedDispatch();
    const today = useSelector(selectDeviceDate);
    const suggestedPlan = useSelector(selectSuggestedPlan);
    // The tab stays mounted, so untouched fields keep following the log and the date.
    const [edits, setEdits] = useState({});
    const startDate = edits.startDate > today ? edits.startDate : today;
    const fields = { ...suggestedPlan, ...edits, startDate };
    const { data: plan, error } = planFieldsSchema.safeParse(fields);

    const handleStartPress = () => {
        // A second tap can arrive before the render that removes the button.
        if (selectActivePlan(store.getState())) return;

        guardedDispatch(
            startPlan(plan),
            "Your plan could not be saved. Please try again."
        );
    };

    return (
        <Columns
            left={
                <>
                    <PlanPreview title="Your plan" plan={plan} />
                    <PlanForm
                        fields={fields}
                        errorMessage={error?.issues[0].message}
                        onChange={(changes) => setEdits({ ...edits, ...changes })}
                    />
                    <Button
                        label="Start plan"
                        disabled={!plan}
                        onPress={handleStartPress}
                    />
                    {onCancel && (
                        <Button label="Cancel" variant="plain" onPress={onCancel} />
                    )}
                </>
            }
            right={
                plan && (
                    <>
                        <PlanChart plan={plan} />
                        <StepSchedule plan={plan} />
                    </>
                )
            }
        />
    );
};

export default PlanSetup;
