import { getAxisFraction } from "@/domain/sleep/nightAxis";

/** Returns the style that lays an absolutely positioned view over span. */
export const getSpanInsets = (span, axis) => ({
    left: `${100 * getAxisFraction(axis, span.startMin)}%`,
    right: `${100 - 100 * getAxisFraction(axis, span.endMin)}%`
});
