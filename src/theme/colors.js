// Colors that are the same in every palette.

export const PHASE_COLORS = {
    night: "#0E1433",
    astronomical: "#1D2A63",
    nautical: "#2F4A9A",
    blue: "#4C7BD9",
    goldenSunDown: "#E9805B",
    golden: "#FBB454",
    day: "#FFE3A1"
};

export const SEASON_COLORS = {
    winter: "#6FA8DC",
    spring: "#6DBB75",
    summer: "#F2B53C",
    autumn: "#D9773F"
};

// `sky` is the color at the zenith, at 62% of the way down, and at the horizon.
export const SKY_STOP_LOCATIONS = [0, 0.62, 1];
export const SKY_GRADIENTS = [
    {
        altitudeDeg: -18,
        sky: ["#05081A", "#0A1030", "#141C48"],
        ground: ["#090D24", "#04060F"]
    },
    {
        altitudeDeg: -9,
        sky: ["#0A1238", "#1C2A68", "#44488F"],
        ground: ["#171C48", "#090E2A"]
    },
    {
        altitudeDeg: -4,
        sky: ["#16235E", "#4A4A96", "#D9776A"],
        ground: ["#2E2C5E", "#131B45"]
    },
    {
        altitudeDeg: 1,
        sky: ["#27407F", "#8A6496", "#F9A055"],
        ground: ["#4E3A5E", "#182652"]
    },
    {
        altitudeDeg: 8,
        sky: ["#1F56A6", "#3C74B8", "#F3C98B"],
        ground: ["#34466F", "#142F66"]
    },
    {
        altitudeDeg: 25,
        sky: ["#1458B8", "#2673CC", "#9CCDF2"],
        ground: ["#17447F", "#0E3372"]
    }
];

export const SKY_COLORS = {
    text: "#FFFFFF",
    control: "#FFFFFF21",
    sun: "#FFFBEF",
    sunGlow: "#FFEFD9"
};

export const SCRIM_COLOR = "#05081A99";

/** Appends an alpha channel to a "#RRGGBB" color; opacity is in [0, 1]. */
export const applyOpacity = (color, opacity) =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, "0");
