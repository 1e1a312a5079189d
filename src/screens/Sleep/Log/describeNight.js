import { MAX_QUALITY } from "@/domain/schemas/nightSchema";
import { calculateNightDurationMin, hasClockChange } from "@/domain/sleep/nightTimes";
import { getRecordedOffsetMin } from "@/domain/time/isoDateTime";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatNightTimes } from "@/utils/formatNight";
import { formatCount } from "@/utils/formatNumber";
import { formatUtcOffset } from "@/utils/formatTime";

/** Explains a bar whose light is not that of the place in the month's heading. */
const describeOtherLight = (night, place, monthPlace) => {
    const isoDateTime = night.wakeTime ?? night.bedtime;

    if (!isoDateTime || place === monthPlace) return null;
    if (place) return `daylight in ${place.name}`;
    return `no place saved in ${formatUtcOffset(getRecordedOffsetMin(isoDateTime))}`;
};

const describeAwakenings = ({ awakenings }) => {
    if (awakenings === null) return null;
    return awakenings === 0
        ? "slept through"
        : `awake ${formatCount(awakenings, "time")}`;
};

/** Returns the texts of a log row, each null when absent, and its accessibility label. */
export const describeNight = ({ night, place, monthPlace, totalDurationMin, hour24 }) => {
    const durationMin = calculateNightDurationMin(night);
    const duration = durationMin === null ? null : formatDuration(durationMin);
    const times = formatNightTimes(night, hour24);
    const remarks = [
        hasClockChange(night) && "clocks changed",
        describeOtherLight(night, place, monthPlace),
        totalDurationMin !== null && `${formatDuration(totalDurationMin)} in all that day`
    ].filter(Boolean);
    const labelParts = [
        formatDate(night.date, "EEEE d MMMM"),
        duration,
        times,
        night.quality !== null && `quality ${night.quality} of ${MAX_QUALITY}`,
        describeAwakenings(night),
        ...remarks,
        night.note
    ];

    return {
        duration,
        times,
        remarks: remarks.length > 0 ? remarks.join(" · ") : null,
        label: labelParts.filter(Boolean).join(", ")
    };
};
