import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

// Four columns share a small phone's width, so their text follows the system size less far.
export const MAX_TABLE_FONT_SCALE = 1.4;

const PHONE_EVENT_COLUMNS = [
    { eventName: "sunrise", label: "Sunrise" },
    { eventName: "sunset", label: "Sunset" }
];

const WIDE_EVENT_COLUMNS = [
    PHONE_EVENT_COLUMNS[0],
    { eventName: "solarNoon", label: "Solar noon" },
    PHONE_EVENT_COLUMNS[1]
];

/** Returns the { eventName, label } of the columns between the date and the day length. */
export const getEventColumns = (isWide) =>
    isWide ? WIDE_EVENT_COLUMNS : PHONE_EVENT_COLUMNS;

export const tableStyles = StyleSheet.create({
    cells: { flexDirection: "row", gap: SPACING.xs },
    dateCell: { flex: 2 },
    eventCell: { flex: 3 },
    lengthCell: { flex: 4 }
});
