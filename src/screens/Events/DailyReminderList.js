import { useMemo } from "react";
import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import {
    DAILY_HORIZON_DAYS,
    listDailyOccurrences
} from "@/domain/reminders/dailyReminders";
import { countDaysBetween } from "@/domain/time/calendarDate";
import { getDayBounds, getLocalDate } from "@/domain/time/localTime";
import { selectCurrentTime, selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectReminderInputs } from "@/state/selectors/reminderSelectors";
import { formatDate, formatDayCountdown } from "@/utils/formatDate";
import { formatTime } from "@/utils/formatTime";

import BedtimeReminderRow from "./BedtimeReminderRow";
import DailyReminderRow from "./DailyReminderRow";

const FOOTER =
    "Reminders follow the selected place. Open Sunwake once a week to keep the daily ones coming.";

const DailyReminderList = ({ kinds }) => {
    const inputs = useSelector(selectReminderInputs);
    const now = useSelector(selectCurrentTime);
    const today = useSelector(selectDeviceDate);
    const { deviceTimeZone, hour24 } = inputs;
    const occurrences = useMemo(
        () =>
            listDailyOccurrences(
                inputs,
                getDayBounds(today, inputs.deviceTimeZone).start
            ),
        [inputs, today]
    );

    const describeNextReminder = (kind) => {
        const next = occurrences.find(
            (occurrence) => occurrence.kind === kind && occurrence.timestamp > now
        );
        if (!next) return `None in the next ${DAILY_HORIZON_DAYS} days`;

        const date = getLocalDate(next.timestamp, deviceTimeZone);
        const dayCount = countDaysBetween(today, date);
        const day = dayCount <= 1 ? formatDayCountdown(dayCount) : formatDate(date);
        return `Next: ${day} at ${formatTime(next.timestamp, deviceTimeZone, hour24)}`;
    };

    return (
        <ListGroup title="Daily reminders" footer={FOOTER}>
            {kinds.map((kind) => {
                const Row = kind === "bedtime" ? BedtimeReminderRow : DailyReminderRow;

                return <Row key={kind} kind={kind} status={describeNextReminder(kind)} />;
            })}
        </ListGroup>
    );
};

export default DailyReminderList;
