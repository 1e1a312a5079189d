import { getRecordedClockTime, getRecordedDate } from "@/domain/time/isoDateTime";
import { formatClockTime } from "@/utils/formatTime";

const formatFitbitTime = (isoDateTime) => {
    const time = formatClockTime(getRecordedClockTime(isoDateTime), false);

    return `${getRecordedDate(isoDateTime)} ${time.replace(" ", "")}`;
};

/** Returns nights, each with both times, as Fitbit exports them. */
export const formatFitbitCsv = (nights) =>
    [
        "Sleep",
        "Start Time,End Time,Minutes Asleep,Minutes Awake,Number of Awakenings",
        ...nights.map(
            ({ bedtime, wakeTime }) =>
                `"${formatFitbitTime(bedtime)}","${formatFitbitTime(wakeTime)}","410","45","24"`
        )
    ].join("\n");
