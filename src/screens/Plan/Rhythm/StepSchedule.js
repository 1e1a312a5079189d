import { useState } from "react";

import Button from "@/components/Button";
import ListGroup from "@/components/ListGroup";
import {
    getLastStepIndex,
    getPlanStep,
    getStepIndex
} from "@/domain/rhythm/planSchedule";

import StepRow from "./StepRow";

// A longer schedule collapses to a window of steps around the current one, and the last.
const MAX_UNCOLLAPSED_STEP_COUNT = 6;
const WINDOW_STEP_COUNT = 4;

const listWindowIndexes = (currentIndex, lastIndex) => {
    const firstIndex = Math.min(
        Math.max(0, currentIndex - 1),
        lastIndex - WINDOW_STEP_COUNT
    );

    return Array.from({ length: WINDOW_STEP_COUNT }, (_, offset) => firstIndex + offset);
};

const getCurrentIndex = (plan, today, isCompleted) => {
    if (isCompleted) return getLastStepIndex(plan);
    return today >= plan.startDate ? getStepIndex(plan, today) : -1;
};

/** Lists the steps of plan. Without today, as in a preview, no step is current. */
const StepSchedule = ({ plan, today, isCompleted = false, footer }) => {
    const [isExpanded, setIsExpanded] = useState(false);
    const lastIndex = getLastStepIndex(plan);
    const currentIndex = getCurrentIndex(plan, today, isCompleted);
    const isCollapsible = lastIndex + 1 > MAX_UNCOLLAPSED_STEP_COUNT;
    const indexes =
        isCollapsible && !isExpanded
            ? listWindowIndexes(currentIndex, lastIndex)
            : Array.from({ length: lastIndex }, (_, index) => index);

    const renderStep = (index) => (
        <StepRow
            key={index}
            step={getPlanStep(plan, index)}
            currentIndex={currentIndex}
        />
    );

    return (
        <ListGroup footer={footer}>
            {indexes.map(renderStep)}
            {isCollapsible && (
                <Button
                    label={
                        isExpanded
                            ? "Show fewer steps"
                            : `Show all ${lastIndex + 1} steps`
                    }
                    icon={isExpanded ? "chevron-up" : "ellipsis-vertical"}
                    variant="plain"
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            )}
            {renderStep(lastIndex)}
        </ListGroup>
    );
};

export default StepSchedule;
