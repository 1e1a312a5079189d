// Ordered from dark to light. A phase lasts while the sun's center is at or above its
// minAltitudeDeg and below that of the next phase.
export const LIGHT_PHASES = [
    { name: "night", minAltitudeDeg: -90 },
    { name: "astronomical", minAltitudeDeg: -18 },
    { name: "nautical", minAltitudeDeg: -12 },
    { name: "blue", minAltitudeDeg: -6 },
    { name: "goldenSunDown", minAltitudeDeg: -4 },
    { name: "golden", minAltitudeDeg: -0.833 },
    { name: "day", minAltitudeDeg: 6 }
];

/** Maps a phase name to its index in LIGHT_PHASES. */
export const PHASE_INDEX = Object.fromEntries(
    LIGHT_PHASES.map(({ name }, index) => [name, index])
);

export const SUNRISE_ALTITUDE_DEG = LIGHT_PHASES[PHASE_INDEX.golden].minAltitudeDeg;

// From the surface, the sun near the horizon is this much lower than from the Earth's
// center (Meeus, chapter 40).
export const SOLAR_PARALLAX_DEG = 0.0024;
