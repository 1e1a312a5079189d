import { PHASE_COLORS, applyOpacity } from "./colors";

// Sleep drawn over light phases. The fill shows on night and the outline on day.
export const SLEEP_ON_LIGHT_COLORS = {
    fill: "#E9ECFF",
    outline: applyOpacity(PHASE_COLORS.astronomical, 0.7)
};
