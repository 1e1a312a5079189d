import { RADIANS_PER_DEGREE } from "@/domain/sun/angles";

const SIZE = 156;

export const VIEW_BOX = `0 0 ${SIZE} ${SIZE}`;
export const CENTER = SIZE / 2;
export const HORIZON_RADIUS = 58;

/** Returns the { x, y } at `radius` from the center toward azimuthDeg; north is up. */
export const projectBearing = (azimuthDeg, radius) => ({
    x: CENTER + radius * Math.sin(azimuthDeg * RADIANS_PER_DEGREE),
    y: CENTER - radius * Math.cos(azimuthDeg * RADIANS_PER_DEGREE)
});

/** Projects the sky from above: the zenith is the center and the horizon is the rim. */
export const projectPosition = ({ altitude, azimuth }) =>
    projectBearing(azimuth, HORIZON_RADIUS * (1 - Math.max(0, altitude) / 90));

/** Returns the props of an SVG line toward azimuthDeg between two radii. */
export const createRadialLine = (azimuthDeg, innerRadius, outerRadius) => {
    const inner = projectBearing(azimuthDeg, innerRadius);
    const outer = projectBearing(azimuthDeg, outerRadius);

    return { x1: inner.x, y1: inner.y, x2: outer.x, y2: outer.y };
};
