import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { isClockChange } from "@/domain/events/upcomingEvents";
import { chooseLeadDays, listAvailableLeadDays } from "@/domain/reminders/eventReminders";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { useLayout } from "@/hooks/useLayout";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useTheme } from "@/hooks/useTheme";
import { selectCurrentTime, selectDeviceTimeZone } from "@/state/reducers/clockReducer";
import { selectPlaceDate } from "@/state/reducers/placesReducer";
import {
    saveEventReminder,
    selectEventReminder
} from "@/state/reducers/remindersReducer";
import { SEASON_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { formatDate, formatDayCountdown } from "@/utils/formatDate";
import { formatEventName } from "@/utils/formatEvent";
import { joinPhrases } from "@/utils/joinPhrases";

import IconButton from "../IconButton";
import ListRow from "../ListRow";
import { SEASON_ICONS } from "../seasons/seasonIcons";
import IconBadge from "./IconBadge";
import LeadDaysControl from "./LeadDaysControl";
import PermissionSheet from "./PermissionSheet";

/** A row of a ListGroup with the event's bell and, while that is on, its lead time. */
const EventRow = ({ event, detail }) => {
    const theme = useTheme();
    const { isNarrow, isLargeText } = useLayout();
    const guardedDispatch = useGuardedDispatch();
    const { dispatchIfPermitted, isDenied, dismissDenial } = usePermissionGate();
    const now = useSelector(selectCurrentTime);
    const today = useSelector(selectPlaceDate);
    const deviceTimeZone = useSelector(selectDeviceTimeZone);
    const reminder = useSelector((state) => selectEventReminder(state, event.key));

    const name = formatEventName(event);
    const countdown = formatDayCountdown(countDaysBetween(today, event.date));
    const isOn = reminder?.enabled ?? false;
    const availableLeadDays = listAvailableLeadDays(event, deviceTimeZone, now);

    const createSaveAction = (enabled, leadDays) =>
        saveEventReminder({ eventKey: event.key, enabled, leadDays });

    const handleBellPress = () => {
        if (isOn) {
            guardedDispatch(createSaveAction(false, reminder.leadDays));
            return;
        }
        const leadDays = chooseLeadDays(availableLeadDays, reminder?.leadDays);
        dispatchIfPermitted(createSaveAction(true, leadDays));
    };

    const badge = isClockChange(event) ? (
        <IconBadge icon="time" color={theme.textSecondary} />
    ) : (
        <IconBadge
            icon={SEASON_ICONS[event.season]}
            color={SEASON_COLORS[event.season]}
        />
    );

    return (
        <View>
            <ListRow
                leading={isNarrow || isLargeText ? null : badge}
                title={name}
                subtitle={[joinPhrases([formatDate(event.date), countdown]), detail]
                    .filter(Boolean)
                    .join("\n")}
                control={
                    <IconButton
                        role="switch"
                        aria-checked={isOn}
                        label={`Reminder: ${name}, ${formatDate(event.date, "d MMMM yyyy")}`}
                        icon={isOn ? "notifications" : "notifications-outline"}
                        color={isOn ? "accent" : "textSecondary"}
                        disabled={!isOn && availableLeadDays.length === 0}
                        onPress={handleBellPress}
                        style={styles.bell}
                    />
                }
            />
            {isOn && (
                <LeadDaysControl
                    event={event}
                    leadDays={reminder.leadDays}
                    availableLeadDays={availableLeadDays}
                    onChange={(leadDays) =>
                        guardedDispatch(createSaveAction(true, leadDays))
                    }
                />
            )}
            {isDenied && <PermissionSheet onClose={dismissDenial} />}
        </View>
    );
};

const styles = StyleSheet.create({
    // The margin aligns the icon, not its touch target, with the card's padding.
    bell: { marginRight: -SPACING.md, marginLeft: -SPACING.sm }
});

export default EventRow;
