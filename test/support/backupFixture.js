import backupV1 from "../fixtures/backup-v1.json";

/** Returns the text of the version-1 fixture, after editBackup(copy) if given. */
export const createBackupText = (editBackup) => {
    const backup = JSON.parse(JSON.stringify(backupV1));

    editBackup?.(backup);
    return JSON.stringify(backup);
};
