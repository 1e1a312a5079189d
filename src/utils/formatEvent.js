import { getClockJump } from "@/domain/events/clockChangeEffects";
import {
    isClockChange,
    isMeteorologicalStart,
    isSeasonStart
} from "@/domain/events/upcomingEvents";

import { formatSignedInteger } from "./formatNumber";
import { SOLSTICE_DAY_LABELS } from "./formatSolstice";
import { formatClockTime, formatTime } from "./formatTime";
import { joinPhrases } from "./joinPhrases";

export const SEASON_LABELS = {
    winter: "Winter",
    spring: "Spring",
    summer: "Summer",
    autumn: "Autumn"
};

const DAY_LABELS_BY_SEASON = {
    summer: SOLSTICE_DAY_LABELS.longest,
    winter: SOLSTICE_DAY_LABELS.shortest
};

export const formatSeasonProgress = (season) => `${Math.round(season.progress * 100)}%`;

/** Returns "+60 min" or "−30 min". */
export const formatClockShift = (shiftMin) => `${formatSignedInteger(shiftMin)} min`;

export const formatClockDirection = (shiftMin) =>
    shiftMin > 0 ? "Clocks go forward" : "Clocks go back";

/** Returns "02:00 becomes 03:00". */
export const formatClockJump = (clockChange, timeZone, hour24) => {
    const { from, to } = getClockJump(clockChange, timeZone);

    return `${formatClockTime(from, hour24)} becomes ${formatClockTime(to, hour24)}`;
};

/** Returns "02:00 becomes 03:00 · +60 min". */
export const formatClockChangeDetail = (clockChange, timeZone, hour24) =>
    `${formatClockJump(clockChange, timeZone, hour24)} · ${formatClockShift(clockChange.shiftMin)}`;

export const formatEventName = (event) => {
    if (isClockChange(event)) return formatClockDirection(event.shiftMin);

    const seasonLabel = SEASON_LABELS[event.season];
    if (isMeteorologicalStart(event)) return `${seasonLabel} begins`;
    return `${seasonLabel} ${event.season in DAY_LABELS_BY_SEASON ? "solstice" : "equinox"}`;
};

/** Returns the time of event and what coincides with it: "16:11 · Longest day · Summer begins". */
export const formatEventDetail = (event, { timeZone, hour24, seasonMode }) => {
    if (isMeteorologicalStart(event)) return "Meteorological season";
    if (isClockChange(event)) return formatClockChangeDetail(event, timeZone, hour24);

    return joinPhrases([
        formatTime(event.timestamp, timeZone, hour24),
        DAY_LABELS_BY_SEASON[event.season],
        isSeasonStart(event, seasonMode) && `${SEASON_LABELS[event.season]} begins`
    ]);
};
