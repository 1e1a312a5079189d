import { formatDate } from "./formatDate";
import { formatDuration } from "./formatDuration";
import { preventLineBreaks } from "./joinPhrases";

export const SOLSTICE_DAY_LABELS = { longest: "Longest day", shortest: "Shortest day" };

/** Returns "6 h 12 min gained since 21 December" for a calculateSolsticeProgress result. */
export const formatSolsticeChange = ({ previous, changeMin }, datePattern) => {
    // No-break spaces make a narrow card wrap before "since".
    const sinceText = preventLineBreaks(
        `since ${formatDate(previous.date, datePattern)}`
    );
    const amountMin = Math.round(Math.abs(changeMin));

    if (amountMin === 0) return `No change ${sinceText}`;
    return `${formatDuration(amountMin)} ${changeMin > 0 ? "gained" : "lost"} ${sinceText}`;
};
