// All lengths are in points, on a 4-point grid.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { sm: 8, md: 14, lg: 20, sheet: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;

export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const FULL_SIDE_BAR_MIN_WIDTH = 1000;
export const MAX_TEXT_WIDTH = 680;
export const MAX_COLUMNS_WIDTH = 1080;

export const CROSS_FADE_DURATION_MS = 900;
