// A layout has:
//   source: the name that users see.
//   matchesHeader(names): whether these lowercase alphanumeric column names are its own.
//   findColumns(names): the index of each column by key, or -1. Every layout has the keys
//     bedtime and wakeTime.
//   readNight(values, { timeZone, isMonthFirst }): the input of nightFieldsSchema, or null
//     for a row that is not a record. It throws CsvRowError.
//   hasVariableColumns (optional): rows may be longer than the header.
import { diaryLayout } from "./diary";
import { fitbitLayout } from "./fitbit";
import { garminLayout } from "./garmin";
import { ouraLayout } from "./oura";
import { pleesTrackerLayout } from "./pleesTracker";
import { sleepAsAndroidLayout } from "./sleepAsAndroid";

// Garmin's columns can include those of a diary, so it is tried first.
const LAYOUTS = [
    fitbitLayout,
    garminLayout,
    ouraLayout,
    pleesTrackerLayout,
    sleepAsAndroidLayout,
    diaryLayout
];

export const findLayout = (names) =>
    LAYOUTS.find((layout) => layout.matchesHeader(names));
