import { readTrackedTimes } from "../rowTimes";
import { hasColumns } from "./columnNames";

/** "Number of Awakenings" is a sensor count, often over 20, and is not imported. */
export const fitbitLayout = {
    source: "Fitbit",
    matchesHeader: (names) =>
        hasColumns(names, ["starttime", "endtime", "minutesasleep"]),
    findColumns: (names) => ({
        bedtime: names.indexOf("starttime"),
        wakeTime: names.indexOf("endtime")
    }),
    readNight: readTrackedTimes
};
