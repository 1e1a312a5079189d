import { readFileSync } from "node:fs";
import path from "node:path";

export const readCsvFixture = (name) =>
    readFileSync(path.join(__dirname, "../fixtures/csv", `${name}.csv`), "utf8");
