const MAX_IMPORT_SIZE_MB = 32;
const MEGABYTE_BYTES = 1024 * 1024;

/** Throws a message for the user when a picked file is too large to read into memory. */
export const assertImportFileSize = (sizeBytes) => {
    if (sizeBytes > MAX_IMPORT_SIZE_MB * MEGABYTE_BYTES) {
        throw new RangeError(
            `This file is larger than ${MAX_IMPORT_SIZE_MB} MB, the most that Sunwake can import.`
        );
    }
};
