// A draft is a night while it is edited: { date, bedtime, wakeTime, quality, awakenings,
// note }, with clock times in place of ISO datetimes and "" for no note.
import { addDays } from "../time/calendarDate";
import {
    getRecordedClockTime,
    getRecordedDate,
    getRecordedOffsetMin,
    toIsoDateTime,
    toOffsetString
} from "../time/isoDateTime";
import { getLocalIsoDateTime } from "../time/localTime";
import { getOffsetMin } from "../time/timeZone";
import {
    getBedtimeDate,
    getNightClockTimes,
    isBedtimeOnPreviousDate,
    resolveNightTimes
} from "./nightTimes";

// The length of "2027-01-12T07:00" at the start of an ISO datetime.
const LOCAL_MINUTE_LENGTH = 16;

export const createEmptyDraft = (date) => ({
    date,
    bedtime: null,
    wakeTime: null,
    quality: null,
    awakenings: null,
    note: ""
});

export const createNightDraft = (night) => ({
    date: night.date,
    ...getNightClockTimes(night),
    quality: night.quality,
    awakenings: night.awakenings,
    note: night.note ?? ""
});

/** Returns the zone that edits of storedNight use, or null to use its recorded offsets. */
const findEditTimeZone = (storedNight, deviceTimeZone) => {
    const isoDateTime = storedNight?.wakeTime ?? storedNight?.bedtime;
    const timeZone = storedNight?.timeZone;

    if (!isoDateTime) return timeZone ?? deviceTimeZone;

    // An imported zone can disagree with the offset that the times were written in.
    const isConsistent =
        timeZone &&
        getOffsetMin(timeZone, Date.parse(isoDateTime)) ===
            getRecordedOffsetMin(isoDateTime);
    return isConsistent ? timeZone : null;
};

const getEditOffsetMin = (storedNight, field) =>
    getRecordedOffsetMin(
        storedNight[field] ?? storedNight.wakeTime ?? storedNight.bedtime
    );

const resolveAtRecordedOffsets = (draft, storedNight) => {
    const formatDateTime = (date, field, offsetField) =>
        draft[field] &&
        `${date}T${draft[field]}:00${toOffsetString(getEditOffsetMin(storedNight, offsetField))}`;
    // A clock change between the two times does not follow the night to another date.
    const bedtimeOffsetField = draft.date === storedNight.date ? "bedtime" : "wakeTime";

    return {
        bedtime: formatDateTime(getBedtimeDate(draft), "bedtime", bedtimeOffsetField),
        wakeTime: formatDateTime(draft.date, "wakeTime", "wakeTime")
    };
};

/** Returns storedTime, with its seconds and offset, if its date and minute are unchanged. */
const preferStoredTime = (resolvedTime, storedTime) =>
    resolvedTime && storedTime?.startsWith(resolvedTime.slice(0, LOCAL_MINUTE_LENGTH))
        ? storedTime
        : resolvedTime;

const hasStoredTimes = (draft, storedNight) => {
    const storedDraft = createNightDraft(storedNight);

    return ["date", "bedtime", "wakeTime"].every(
        (field) => draft[field] === storedDraft[field]
    );
};

const resolveDraftTimes = (draft, storedNight, deviceTimeZone) => {
    if (storedNight && hasStoredTimes(draft, storedNight)) {
        const { bedtime, wakeTime, timeZone } = storedNight;

        return { bedtime, wakeTime, timeZone };
    }

    const timeZone = findEditTimeZone(storedNight, deviceTimeZone);
    const { bedtime, wakeTime } = timeZone
        ? resolveNightTimes(draft, timeZone)
        : resolveAtRecordedOffsets(draft, storedNight);

    return {
        bedtime: preferStoredTime(bedtime, storedNight?.bedtime),
        wakeTime: preferStoredTime(wakeTime, storedNight?.wakeTime),
        timeZone: timeZone ?? storedNight.timeZone
    };
};

/** Returns the fields to store for draft, not validated. storedNight is null for a new one. */
export const resolveDraft = (draft, storedNight, deviceTimeZone) => ({
    ...draft,
    ...resolveDraftTimes(draft, storedNight, deviceTimeZone),
    note: draft.note.trim() === "" ? null : draft.note
});

/**
 * Returns the draft changes that set field ("bedtime" or "wakeTime") to timestamp on the
 * night's clock. They include the wake date, which is the next one for an evening bedtime.
 */
export const createNowChanges = (
    field,
    timestamp,
    { draft, storedNight, deviceTimeZone }
) => {
    const timeZone = findEditTimeZone(storedNight, deviceTimeZone);
    const isoDateTime = timeZone
        ? getLocalIsoDateTime(timestamp, timeZone)
        : toIsoDateTime(timestamp, getEditOffsetMin(storedNight, field));
    const clockTime = getRecordedClockTime(isoDateTime);
    const endsOnNextDate =
        field === "bedtime" && isBedtimeOnPreviousDate(clockTime, draft.wakeTime);

    return {
        [field]: clockTime,
        date: addDays(getRecordedDate(isoDateTime), endsOnNextDate ? 1 : 0)
    };
};
