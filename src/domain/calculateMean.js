/** Returns null for an empty array. */
export const calculateMean = (values) =>
    values.length === 0
        ? null
        : values.reduce((sum, value) => sum + value, 0) / values.length;
