import { MAX_YEAR, MIN_YEAR } from "@/domain/time/supportedDates";

import Button from "./Button";
import EmptyState from "./EmptyState";

/** Replaces a screen whose link names no supported period; unit is "year" or "month". */
const UnsupportedPeriodState = ({ unit, onReset }) => (
    <EmptyState
        icon="calendar"
        sky="dusk"
        title={`That ${unit} is not in the calendar`}
        message={`Sunwake covers every ${unit} from ${MIN_YEAR} to ${MAX_YEAR}.`}
    >
        <Button label={`Show this ${unit}`} onPress={onReset} />
    </EmptyState>
);

export default UnsupportedPeriodState;
