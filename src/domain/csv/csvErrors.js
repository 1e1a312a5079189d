// Both messages are shown to users: they name the cause and, where there is one, the fix.

/** Rejects the whole file. */
export class CsvFileError extends Error {}

/** Skips one row. */
export class CsvRowError extends Error {}

const MAX_QUOTED_LENGTH = 32;

/** Quotes the text of a cell for a message, truncated if it is long. */
export const quoteCell = (text) =>
    text.length > MAX_QUOTED_LENGTH
        ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
        : `“${text}”`;
