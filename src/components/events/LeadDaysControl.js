import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { EVENT_REMINDER_CLOCK_TIME } from "@/domain/reminders/eventReminders";
import { LEAD_DAY_OPTIONS } from "@/domain/schemas/reminderSchema";
import { addDays } from "@/domain/time/calendarDate";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatEventName } from "@/utils/formatEvent";
import { formatCount } from "@/utils/formatNumber";
import { formatClockTime } from "@/utils/formatTime";

import SegmentedControl from "../SegmentedControl";
import Text from "../Text";

const formatLeadDays = (leadDays) =>
    leadDays === 0 ? "Same day" : `${formatCount(leadDays, "day")} before`;

const LeadDaysControl = ({ event, leadDays, availableLeadDays, onChange }) => {
    const hour24 = useSelector(selectHour24);
    const reminderDate = formatDate(addDays(event.date, -leadDays), "EEEE d MMMM");
    const reminderTime = formatClockTime(EVENT_REMINDER_CLOCK_TIME, hour24);
    const prefix = availableLeadDays.includes(leadDays) ? "Reminder on" : "Was due on";

    return (
        <View style={styles.container}>
            <SegmentedControl
                label={`Lead time: ${formatEventName(event)}`}
                options={LEAD_DAY_OPTIONS.map((option) => ({
                    value: option,
                    label: formatLeadDays(option),
                    isDisabled: !availableLeadDays.includes(option)
                }))}
                value={leadDays}
                onChange={onChange}
            />
            <Text
                variant="caption"
                color="textSecondary"
                align="center"
                aria-live="polite"
            >
                {`${prefix} ${reminderDate} at ${reminderTime}`}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: SPACING.sm, paddingBottom: SPACING.md }
});

export default LeadDaysControl;
