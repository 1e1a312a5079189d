const UNIT_SPACE_PATTERN = /(\d) (h|min|s|AM|PM)\b/g;

/** Puts a no-break space between a number and its unit, so that a line cannot part them. */
export const attachUnits = (text) => text.replace(UNIT_SPACE_PATTERN, "$1\u00A0$2");
