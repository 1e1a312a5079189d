import { attachUnits } from "@/utils/attachUnits";

test.each([
    ["Usually 7 h 40 min", "Usually 7\u00A0h 40\u00A0min"],
    ["7:30 AM", "7:30\u00A0AM"],
    ["20 hours", "20 hours"]
])("allows a line break in %s only between complete values", (text, expected) => {
    expect(attachUnits(text)).toBe(expected);
});
