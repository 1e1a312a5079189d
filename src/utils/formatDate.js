import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { formatCount } from "./formatNumber";

/** Formats a "YYYY-MM-DD" date with a date-fns pattern; the default gives "14 April". */
export const formatDate = (date, pattern = "d MMMM") =>
    format(parseISO(`${date}T12:00`), pattern);

/** Returns "today", "tomorrow" or "in 68 days" for a dayCount of 0 or more. */
export const formatDayCountdown = (dayCount) => {
    if (dayCount === 0) return "today";
    if (dayCount === 1) return "tomorrow";
    return `in ${formatCount(dayCount, "day")}`;
};
