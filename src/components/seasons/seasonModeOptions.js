export const SEASON_MODE_OPTIONS = [
    { value: "astronomical", label: "Astronomical" },
    { value: "meteorological", label: "Meteorological" }
];
