export const hasColumns = (names, requiredNames) =>
    requiredNames.every((name) => names.includes(name));

/** Returns the index of the first column with one of acceptedNames, or -1. */
export const findColumn = (names, acceptedNames) =>
    names.findIndex((name) => acceptedNames.includes(name));
