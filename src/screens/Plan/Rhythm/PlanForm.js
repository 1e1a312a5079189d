import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import ClockTimeCard from "@/components/ClockTimeCard";
import ClockTimeRow from "@/components/ClockTimeRow";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import PickerDialog from "@/components/PickerDialog";
import Text from "@/components/Text";
import { DAYS_PER_STEP_RANGE, STEP_RANGE_MIN } from "@/domain/schemas/planSchema";
import { MAX_DATE } from "@/domain/time/supportedDates";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectRecentWakeTime } from "@/state/selectors/rhythmSelectors";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";

import RangeRow from "./RangeRow";

const STEP_INCREMENT_MIN = 5;

const PlanForm = ({ fields, errorMessage, onChange }) => {
    const today = useSelector(selectDeviceDate);
    const recentWakeTime = useSelector(selectRecentWakeTime);
    const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);

    return (
        <>
            <ClockTimeRow>
                <ClockTimeCard
                    label="You wake at"
                    icon="alarm"
                    value={fields.currentWake}
                    note={fields.currentWake === recentWakeTime ? "From your log" : null}
                    onChange={(currentWake) => onChange({ currentWake })}
                />
                <ClockTimeCard
                    label="Target"
                    icon="flag"
                    value={fields.targetWake}
                    onChange={(targetWake) => onChange({ targetWake })}
                />
            </ClockTimeRow>
            {errorMessage && (
                <Text role="alert" variant="caption" color="danger" style={styles.error}>
                    {errorMessage}
                </Text>
            )}
            <ListGroup>
                <RangeRow
                    label="Step size"
                    value={fields.stepMin}
                    valueText={formatDuration(fields.stepMin)}
                    range={STEP_RANGE_MIN}
                    increment={STEP_INCREMENT_MIN}
                    onChange={(stepMin) => onChange({ stepMin })}
                />
                <RangeRow
                    label="Days per step"
                    value={fields.daysPerStep}
                    range={DAYS_PER_STEP_RANGE}
                    onChange={(daysPerStep) => onChange({ daysPerStep })}
                />
                <ListRow
                    title="Start date"
                    value={
                        fields.startDate === today
                            ? "Today"
                            : formatDate(fields.startDate, "EEE d MMMM")
                    }
                    onPress={() => setIsDatePickerOpen(true)}
                />
            </ListGroup>
            {isDatePickerOpen && (
                <PickerDialog
                    mode="date"
                    title="Start date"
                    value={fields.startDate}
                    minimumDate={today}
                    maximumDate={MAX_DATE}
                    onConfirm={(startDate) => onChange({ startDate })}
                    onClose={() => setIsDatePickerOpen(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    error: { paddingHorizontal: SPACING.xs }
});

export default PlanForm;
