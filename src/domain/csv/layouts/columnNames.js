export const hasColumns = (names, requiredNames) =>
    requiredNames.every((name) => names.includes(name));

/** Returns the index of the column with the earliest of acceptedNames, or -1. */
export const findColumn = (names, acceptedNames) =>
    names.indexOf(acceptedNames.find((name) => names.includes(name)));
