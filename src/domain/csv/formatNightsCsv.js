import Papa from "papaparse";

import { compareNights } from "../sleep/nightOrder";
import { calculateNightDurationMin } from "../sleep/nightTimes";
import { FORMULA_PATTERN } from "./formulaEscape";

const HEADER = [
    "date",
    "bedtime",
    "wake",
    "durationMin",
    "quality",
    "awakenings",
    "note"
];

const toCells = (night) => {
    const durationMin = calculateNightDurationMin(night);

    return [
        night.date,
        night.bedtime,
        night.wakeTime,
        durationMin === null ? null : Math.round(durationMin),
        night.quality,
        night.awakenings,
        night.note
    ];
};

/** Returns RFC 4180 text, oldest night first. Excel needs the BOM to detect UTF-8. */
export const formatNightsCsv = (nights) => {
    const rows = [...nights].sort(compareNights).reverse().map(toCells);
    const table = Papa.unparse([HEADER, ...rows], { escapeFormulae: FORMULA_PATTERN });

    return `${Papa.BYTE_ORDER_MARK}${table}\r\n`;
};
