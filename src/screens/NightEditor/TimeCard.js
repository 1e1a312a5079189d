import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import ClockTimeCard from "@/components/ClockTimeCard";
import { getRecordedClockTime, getRecordedDate } from "@/domain/time/isoDateTime";
import { useLayout } from "@/hooks/useLayout";
import { selectUsualTimes } from "@/state/selectors/nightSelectors";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import ClearButton from "./ClearButton";
import { TIME_FIELDS } from "./timeFields";

/** onChange receives a clock time, or null when cleared. A null onNow hides "Now". */
const TimeCard = ({ field, isoDateTime, onChange, onNow }) => {
    const { label, icon, defaultTime } = TIME_FIELDS[field];
    const usualTimes = useSelector(selectUsualTimes);
    const weekdayPattern = useLayout().isNarrow ? "EEE" : "EEEE";

    return (
        <ClockTimeCard
            label={label}
            icon={icon}
            tone="sleep"
            value={isoDateTime && getRecordedClockTime(isoDateTime)}
            defaultValue={usualTimes?.[field] ?? defaultTime}
            note={isoDateTime && formatDate(getRecordedDate(isoDateTime), weekdayPattern)}
            onChange={onChange}
        >
            {isoDateTime && (
                <ClearButton
                    fieldName={label.toLowerCase()}
                    onPress={() => onChange(null)}
                    style={styles.clear}
                />
            )}
            {onNow && (
                <Button
                    label="Now"
                    aria-label={`Set ${label.toLowerCase()} to now`}
                    variant="plain"
                    tone="sleep"
                    onPress={onNow}
                    style={styles.now}
                />
            )}
        </ClockTimeCard>
    );
};

const styles = StyleSheet.create({
    clear: { position: "absolute", top: 3, right: 0 },
    now: { position: "absolute", bottom: 3, right: 0, paddingHorizontal: SPACING.md }
});

export default TimeCard;
