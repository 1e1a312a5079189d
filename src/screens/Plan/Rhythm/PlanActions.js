import Button from "@/components/Button";

import ButtonRow from "./ButtonRow";
import { usePlanCommands } from "./usePlanCommands";

const PlanActions = ({ overview }) => {
    const { handlePausePress, handleRestartPress, handleEndPress } =
        usePlanCommands(overview);

    return (
        <ButtonRow>
            {overview.status === "running" && (
                <Button label="Pause" variant="plain" onPress={handlePausePress} />
            )}
            {overview.status !== "upcoming" && (
                <Button label="Restart" variant="plain" onPress={handleRestartPress} />
            )}
            <Button label="End plan" variant="plain" onPress={handleEndPress} />
        </ButtonRow>
    );
};

export default PlanActions;
