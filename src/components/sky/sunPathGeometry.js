// A lower peak is drawn lower, so that a winter path looks flatter than a summer path.
const MIN_FULL_HEIGHT_ALTITUDE_DEG = 30;

/** Interpolates evenly spaced samples at fraction in [0, 1]. */
export const interpolateSamples = (samples, fraction) => {
    "worklet";
    const position = Math.min(1, Math.max(0, fraction)) * (samples.length - 1);
    const index = Math.min(Math.floor(position), samples.length - 2);

    return samples[index] + (position - index) * (samples[index + 1] - samples[index]);
};

/**
 * Returns the y coordinate of each altitude. The scale is linear up to pathHeight above the
 * horizon, and approaches pathDepth below it with the same slope at the horizon.
 */
export const projectAltitudes = (altitudes, { horizonY, pathHeight, pathDepth }) => {
    const scale = pathHeight / Math.max(MIN_FULL_HEIGHT_ALTITUDE_DEG, ...altitudes);

    return altitudes.map((altitude) => {
        const elevation = altitude * scale;
        const compression = altitude >= 0 ? 1 : Math.hypot(1, elevation / pathDepth);

        return horizonY - elevation / compression;
    });
};

/** Returns SVG path data through yCoordinates, evenly spaced across width. */
export const createCurvePath = (yCoordinates, width) =>
    yCoordinates
        .map((y, index) => {
            const x = (width * index) / (yCoordinates.length - 1);
            return `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`;
        })
        .join("");
