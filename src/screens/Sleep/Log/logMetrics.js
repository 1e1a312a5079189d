import { SPACING } from "@/theme/metrics";

export const DATE_COLUMN_WIDTH = 36;

// The distance from the left edge of a month's card to its bars and hour labels.
export const BAR_INSET = SPACING.lg + DATE_COLUMN_WIDTH + SPACING.md;
