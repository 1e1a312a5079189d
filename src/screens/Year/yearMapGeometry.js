/** Groups consecutive columns that have the same number of intervals. */
const groupColumns = (columns) => {
    const groups = [];

    columns.forEach((column, dayIndex) => {
        if (dayIndex === 0 || column.length !== columns[dayIndex - 1].length) {
            groups.push({ firstIndex: dayIndex, columns: [] });
        }
        groups[groups.length - 1].columns.push(column);
    });
    return groups;
};

/** Outlines one interval per date: rightward along the starts, back along the ends. */
const createOutline = (intervals, firstIndex) => {
    const upperEdge = intervals.map(({ start }) => `V${start}h1`).join("");
    const lowerEdge = intervals
        .map(({ end }) => `V${end}h-1`)
        .reverse()
        .join("");

    return `M${firstIndex} ${intervals[0].start}${upperEdge}${lowerEdge}Z`;
};

/** Returns SVG path data for a layer of calculateYearMap; x is in days and y in minutes. */
export const createLayerPath = (columns) =>
    groupColumns(columns)
        .flatMap((group) =>
            group.columns[0].map((_, intervalIndex) =>
                createOutline(
                    group.columns.map((column) => column[intervalIndex]),
                    group.firstIndex
                )
            )
        )
        .join("");
