export const RADIANS_PER_DEGREE = Math.PI / 180;
export const RADIANS_PER_ARCSECOND = RADIANS_PER_DEGREE / 3600;
export const FULL_TURN_RAD = 2 * Math.PI;

/** Reduces angleRad to [-π, π]. */
export const wrapSignedAngle = (angleRad) =>
    angleRad - FULL_TURN_RAD * Math.round(angleRad / FULL_TURN_RAD);
