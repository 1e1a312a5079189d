import { assertImportFileSize } from "@/domain/files/importFileSize";

const LIMIT_BYTES = 32 * 1024 * 1024;

test("accepts a file of exactly 32 MB", () => {
    expect(() => assertImportFileSize(LIMIT_BYTES)).not.toThrow();
});

test("rejects a file that is one byte larger", () => {
    expect(() => assertImportFileSize(LIMIT_BYTES + 1)).toThrow("larger than 32 MB");
});
