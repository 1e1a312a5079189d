// Paths are in points: the axis spans width, and each row is rowHeight high.
import { getAxisFraction } from "@/domain/sleep/nightAxis";
import { calculateTimelinePhases } from "@/domain/sleep/sleepTimeline";
import { LIGHT_PHASES } from "@/domain/sun/lightPhases";

// Adjacent phases overlap, since antialiasing would leave a seam between exact edges.
const OVERLAP_WIDTH = 0.5;

// Android and iOS do not reliably draw the round caps of a line without length.
const MIN_LINE_LENGTH = 0.1;

/** Maps each phase name, from dark to light, to a path of filled rectangles. */
export const createPhasePaths = (timeline, width, rowHeight) => {
    const { axis } = timeline;
    const commandsByPhase = Object.fromEntries(
        LIGHT_PHASES.map(({ name }) => [name, []])
    );

    const formatX = (axisMinute, offsetX) =>
        (width * getAxisFraction(axis, axisMinute) + offsetX).toFixed(1);

    calculateTimelinePhases(timeline).forEach((phases, rowIndex) => {
        for (const { phase, startMin, endMin } of phases) {
            const left = formatX(startMin, 0);
            const right = formatX(endMin, OVERLAP_WIDTH);

            commandsByPhase[phase].push(
                `M${left} ${rowIndex * rowHeight}H${right}v${rowHeight}H${left}z`
            );
        }
    });
    return Object.fromEntries(
        Object.entries(commandsByPhase).map(([phase, commands]) => [
            phase,
            commands.join("")
        ])
    );
};

/**
 * Returns { pathOnLight, pathOnTrack }: the center lines of the sleeps in rows
 * with and without a place. Their round caps end on the bedtime and the wake time.
 */
export const createSleepLines = ({ axis, rows }, width, rowHeight, strokeWidth) => {
    const commandsOnLight = [];
    const commandsOnTrack = [];

    rows.forEach(({ spans, place }, rowIndex) => {
        const commands = place ? commandsOnLight : commandsOnTrack;
        const y = (rowIndex + 0.5) * rowHeight;

        for (const span of spans) {
            const left = width * getAxisFraction(axis, span.startMin);
            const right = width * getAxisFraction(axis, span.endMin);
            const length = Math.max(MIN_LINE_LENGTH, right - left - strokeWidth);

            commands.push(`M${(left + right - length) / 2} ${y}h${length}`);
        }
    });
    return {
        pathOnLight: commandsOnLight.join(""),
        pathOnTrack: commandsOnTrack.join("")
    };
};
