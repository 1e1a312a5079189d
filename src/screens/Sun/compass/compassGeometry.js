import { getCirclePoint } from "@/utils/circleGeometry";

const SIZE = 156;

export const VIEW_BOX = `0 0 ${SIZE} ${SIZE}`;
export const CENTER = SIZE / 2;
export const HORIZON = { center: CENTER, radius: 58 };

/** Returns the { x, y } at `radius` from the center toward azimuthDeg; north is up. */
export const projectBearing = (azimuthDeg, radius) =>
    getCirclePoint({ center: CENTER, radius }, azimuthDeg / 360);

/** Projects the sky from above: the zenith is the center and the horizon is the rim. */
export const projectPosition = ({ altitude, azimuth }) =>
    projectBearing(azimuth, HORIZON.radius * (1 - Math.max(0, altitude) / 90));

/** Returns the props of an SVG line from the center toward azimuthDeg. */
export const createRay = (azimuthDeg, length) => {
    const { x, y } = projectBearing(azimuthDeg, length);

    return { x1: CENTER, y1: CENTER, x2: x, y2: y };
};
