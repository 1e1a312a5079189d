export const SEASON_ICONS = {
    winter: "snow",
    spring: "rose",
    summer: "sunny",
    autumn: "leaf"
};
