// A circle is { center, radius } in a square drawing. A turn is a fraction of the circle,
// clockwise from the top.

export const getCirclePoint = ({ center, radius }, turn) => ({
    x: center + radius * Math.sin(2 * Math.PI * turn),
    y: center - radius * Math.cos(2 * Math.PI * turn)
});

/** Returns SVG path data for an arc of less than a turn, in either direction. */
export const createArcPath = (circle, startTurn, endTurn) => {
    const start = getCirclePoint(circle, startTurn);
    const end = getCirclePoint(circle, endTurn);
    const largeArcFlag = Math.abs(endTurn - startTurn) > 0.5 ? 1 : 0;
    const sweepFlag = endTurn > startTurn ? 1 : 0;

    return `M${start.x} ${start.y}A${circle.radius} ${circle.radius} 0 ${largeArcFlag} ${sweepFlag} ${end.x} ${end.y}`;
};

/** Returns SVG path data for one line per turn, from the circle inward by length. */
export const createTickPath = (circle, turns, length) =>
    turns
        .map((turn) => {
            const outer = getCirclePoint(circle, turn);
            const inner = getCirclePoint(
                { ...circle, radius: circle.radius - length },
                turn
            );

            return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
        })
        .join("");

/** Returns count evenly spaced turns, starting at the top. */
export const listTurns = (count) =>
    Array.from({ length: count }, (_, index) => index / count);
