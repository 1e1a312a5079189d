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

// Only a word that another follows is expanded, so that "st" still begins "stockholm".
const WORD_EXPANSIONS = {
    ft: "fort",
    mt: "mount",
    sankt: "saint",
    st: "saint",
    ste: "sainte"
};
const EXPANDED_WORDS = new RegExp(
    `\\b(?:${Object.keys(WORD_EXPANSIONS).join("|")})(?= )`,
    "g"
);

/** Enclosing each name in this character lets a substring test match a whole name. */
export const NAME_DELIMITER = "|";

/** Returns text in lower case, without accents or punctuation: "São Paulo" is "sao paulo". */
export const normalizeSearchText = (text) =>
    text
        .toLowerCase()
        .normalize("NFD")
        .replace(COMBINING_MARKS, "")
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
        .replace(INNER_PUNCTUATION, "")
        .replace(WORD_SEPARATORS, " ")
        .trim();

/** Also expands abbreviations: both "Saint-Louis" and "St. Louis" are "saint louis". */
export const normalizeName = (name) =>
    normalizeSearchText(name).replace(EXPANDED_WORDS, (word) => WORD_EXPANSIONS[word]);

/** Returns a test of whether every word of query begins a word of a normalized text. */
export const createWordMatcher = (query) => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === "") return () => true;

    const wordStarts = [...new Set(normalizedQuery.split(" "))].map((word) => ` ${word}`);

    return (text) => wordStarts.every((wordStart) => ` ${text}`.includes(wordStart));
};
