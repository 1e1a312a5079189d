// Unicode decomposition leaves these letters whole.
const LETTER_REPLACEMENTS = {
    æ: "ae",
    ð: "d",
    đ: "d",
    ə: "a",
    ħ: "h",
    ı: "i",
    ł: "l",
    ø: "o",
    œ: "oe",
    ß: "ss",
    þ: "th"
};
const REPLACED_LETTERS = new RegExp(
    `[${Object.keys(LETTER_REPLACEMENTS).join("")}]`,
    "g"
);
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const INNER_PUNCTUATION = /['‘’ʻʼ`"“”]/g;
const WORD_SEPARATORS = /[\s\-–—_/|.,()[\]]+/g;
const SAINT_PREFIX = /\bsaint /g;

/** Enclosing each name of a city in this character lets a substring test match a whole name. */
export const NAME_DELIMITER = "|";

/**
 * Returns text in lower case, without accents or punctuation: "São Paulo" is "sao paulo", and
 * both "Saint-Louis" and "St. Louis" are "st louis".
 */
export const normalizeSearchText = (text) =>
    text
        .toLowerCase()
        .normalize("NFD")
        .replace(COMBINING_MARKS, "")
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
        .replace(INNER_PUNCTUATION, "")
        .replace(WORD_SEPARATORS, " ")
        .trim()
        .replace(SAINT_PREFIX, "st ");

/** Returns a test of whether every word of query begins a word of a normalized text. */
export const createWordMatcher = (query) => {
    const words = new Set(normalizeSearchText(query).split(" "));
    const wordStarts = [...words].map((word) => ` ${word}`);

    return (text) => wordStarts.every((wordStart) => ` ${text}`.includes(wordStart));
};
