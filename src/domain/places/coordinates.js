export const HEMISPHERE_LETTERS = {
    lat: { positive: "N", negative: "S" },
    lng: { positive: "E", negative: "W" }
};

// A hyphen, a minus sign, and the en dash that smart punctuation substitutes.
const MINUS_SIGNS = ["-", "−", "–"];
const SIGN_PATTERN = /^[-−–+NSEW]|[NSEW]$/gi;

// Degrees with optional minutes and seconds: 33.87, 33.87° or 33° 52′ 12″.
const DECIMAL = "(\\d+(?:[.,]\\d*)?|[.,]\\d+)";
const MAGNITUDE_PATTERN = new RegExp(
    `^${DECIMAL}(?:\\s*[°º](?:\\s*${DECIMAL}\\s*['′’](?:\\s*${DECIMAL}\\s*["″”])?)?)?$`
);

// A comma is a decimal mark unless a space or a number with a decimal point follows it.
const PAIR_SEPARATOR = /,\s+|,(?=-?\d+\.\d)/;

/** Returns the signs and hemisphere letters at the ends of text, and the text between. */
const splitSigns = (text) => ({
    signs: text.trim().toUpperCase().match(SIGN_PATTERN) ?? [],
    magnitudeText: text.trim().replace(SIGN_PATTERN, "").trim()
});

const listNegativeSigns = (axis) => [...MINUS_SIGNS, HEMISPHERE_LETTERS[axis].negative];

const parseMagnitude = (magnitudeText) => {
    const match = magnitudeText.match(MAGNITUDE_PATTERN);
    if (!match) return null;

    const [degrees, minutes, seconds] = match
        .slice(1)
        .map((part = "0") => Number(part.replace(",", ".")));
    if (minutes >= 60 || seconds >= 60) return null;

    return degrees + minutes / 60 + seconds / 3600;
};

/** axis is "lat" or "lng". Text without a number can be negative too, such as "−". */
export const isNegativeCoordinate = (text, axis) =>
    splitSigns(text).signs.some((sign) => listNegativeSigns(axis).includes(sign));

/** Returns text with a minus sign or with no sign, in place of the signs that it has. */
export const applyCoordinateSign = (text, isNegative) =>
    (isNegative ? "−" : "") + splitSigns(text).magnitudeText;

/**
 * Returns the degrees of text such as "52,52", "−33.87" or "33.87 S". Returns null for empty
 * or malformed text, for a letter of the other axis and for signs that contradict each other.
 */
export const parseCoordinate = (text, axis) => {
    const { signs, magnitudeText } = splitSigns(text);
    const magnitude = parseMagnitude(magnitudeText);
    if (magnitude === null) return null;

    const positiveSigns = ["+", HEMISPHERE_LETTERS[axis].positive];
    if (signs.every((sign) => positiveSigns.includes(sign))) return magnitude;

    // Subtraction yields 0 for "−0", whereas negation would yield −0.
    if (signs.every((sign) => listNegativeSigns(axis).includes(sign)))
        return 0 - magnitude;
    return null;
};

/** Returns the { lat, lng } texts of a pair as maps apps copy it, "52.52, 13.405", or null. */
export const splitCoordinatePair = (text) => {
    const [lat, lng, ...extraParts] = text.trim().split(PAIR_SEPARATOR);
    const isPair =
        lng !== undefined &&
        extraParts.length === 0 &&
        parseCoordinate(lat, "lat") !== null &&
        parseCoordinate(lng, "lng") !== null;

    return isPair ? { lat, lng } : null;
};
