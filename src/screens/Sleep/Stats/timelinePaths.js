// Paths are in points: the axis spans width, and each row is rowHeight high.
import { getAxisFraction } from "@/domain/sleep/nightAxis";
import { calculateTimelinePhases } from "@/domain/sleep/sleepTimeline";
import { LIGHT_PHASES } from "@/domain/sun/lightPhases";

// Adjacent phases overlap, since antialiasing would leave a seam between exact edges.
const OVERLAP_WIDTH = 0.5;

// Android and iOS do not reliably draw the round caps of a line without length.
const MIN_LINE_LENGTH = 0.1;

/** Returns one { phase, path } of filled rectangles per light phase. */
export const createPhasePaths = (timeline, width, rowHeight) => {
    const { axis } = timeline;
    const commandsByPhase = Object.fromEntries(
        LIGHT_PHASES.map(({ name }) => [name, []])
    );

    calculateTimelinePhases(timeline).forEach((phases, rowIndex) => {
        for (const { phase, startMin, endMin } of phases) {
            const left = (width * getAxisFraction(axis, startMin)).toFixed(1);
            const right = (width * getAxisFraction(axis, endMin) + OVERLAP_WIDTH).toFixed(
                1
            );

            commandsByPhase[phase].push(
                `M${left} ${rowIndex * rowHeight}H${right}v${rowHeight}H${left}z`
            );
        }
    });
    return Object.entries(commandsByPhase).map(([phase, commands]) => ({
        phase,
        path: commands.join("")
    }));
};

/** Returns the center lines of the sleeps in the rows for which includesRow is true. */
export const createSleepPath = ({ axis, rows }, width, rowHeight, includesRow) =>
    rows
        .flatMap((row, rowIndex) =>
            (includesRow(row) ? row.spans : []).map((span) => {
                const left = width * getAxisFraction(axis, span.startMin);
                const right =
                    width * getAxisFraction(axis, span.endMin) + MIN_LINE_LENGTH;

                return `M${left.toFixed(1)} ${(rowIndex + 0.5) * rowHeight}H${right.toFixed(1)}`;
            })
        )
        .join("");
