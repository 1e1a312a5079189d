// A spreadsheet evaluates a cell that starts with one of these characters, unless an
// apostrophe precedes it. Text that already has such apostrophes gets one more, which
// makes the escape reversible.
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export const unescapeFormula = (text) =>
    text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
