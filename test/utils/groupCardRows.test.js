import { groupCardRows } from "@/utils/groupCardRows";

const isCompact = (cardId) => cardId.startsWith("compact");

test("pairs adjacent compact cards", () => {
    expect(groupCardRows(["compact1", "compact2", "compact3"], isCompact)).toEqual([
        ["compact1", "compact2"],
        ["compact3"]
    ]);
});

test("gives a compact card between wide cards its own row", () => {
    expect(groupCardRows(["wide1", "compact1", "wide2"], isCompact)).toEqual([
        ["wide1"],
        ["compact1"],
        ["wide2"]
    ]);
});
