export const preventLineBreaks = (phrase) => phrase.replace(/ /g, "\u00A0");

/** Joins short phrases with " · ", so that a line can break only between two of them. */
export const joinPhrases = (phrases) =>
    phrases.filter(Boolean).map(preventLineBreaks).join("\u00A0· ");
