export const SEASON_ICONS = {
    winter: "snow",
    spring: "flower-outline",
    summer: "sunny",
    autumn: "leaf"
};
