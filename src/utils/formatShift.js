import { formatDuration } from "./formatDuration";

/** Returns "1 h earlier" for a shiftMin of -60 and "45 min later" for 45. */
export const formatShift = (shiftMin) =>
    `${formatDuration(Math.abs(shiftMin))} ${shiftMin < 0 ? "earlier" : "later"}`;
