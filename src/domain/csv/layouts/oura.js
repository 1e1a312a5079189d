import { readTrackedTimes } from "../rowTimes";
import { hasColumns } from "./columnNames";

/** "Bedtime End" includes the wake date, so the date column is not read. */
export const ouraLayout = {
    source: "Oura",
    matchesHeader: (names) => hasColumns(names, ["bedtimestart", "bedtimeend"]),
    findColumns: (names) => ({
        bedtime: names.indexOf("bedtimestart"),
        wakeTime: names.indexOf("bedtimeend")
    }),
    readNight: readTrackedTimes
};
