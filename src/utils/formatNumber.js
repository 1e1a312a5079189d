/** Returns "1 night" or "3,650 nights". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;

/** Formats value with a typographic minus sign, and never as "−0". */
export const formatDecimal = (value, fractionDigits = 0) => {
    const magnitude = Math.abs(value).toFixed(fractionDigits);

    return value < 0 && Number(magnitude) !== 0 ? `−${magnitude}` : magnitude;
};

/** Returns "+60" or "−30". */
export const formatSignedInteger = (value) =>
    value > 0 ? `+${formatDecimal(value)}` : formatDecimal(value);
