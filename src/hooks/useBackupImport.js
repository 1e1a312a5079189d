import { useStore } from "react-redux";

import { parseBackup } from "@/domain/backup/backup";
import { assertImportFileSize } from "@/domain/files/importFileSize";
import { restoreBackup, selectUserData } from "@/state/userData";
import { formatDataCounts } from "@/utils/formatDataCounts";

import { useExclusiveTask } from "./useExclusiveTask";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

const createConfirmation = (userData, backup) => ({
    title: "Replace all data?",
    message: [
        `On this device: ${formatDataCounts(userData)}.`,
        `In the backup: ${formatDataCounts(backup)}.`,
        "Settings and reminders are replaced too. This cannot be undone."
    ].join("\n\n"),
    confirmLabel: "Replace",
    isDestructive: true
});

/**
 * Returns { importBackup, isImporting }. importBackup picks a file, validates it, asks for
 * confirmation and replaces all user data. A failure is shown as a toast, or passed to
 * onFailure({ message, detail }) if given.
 */
export const useBackupImport = ({ onFailure } = {}) => {
    const store = useStore();
    const { files, dialogs } = useServices();
    const showToast = useToast();
    const { isRunning, runTask } = useExclusiveTask();
    const reportFailure = onFailure ?? showToast;

    const importPickedFile = async () => {
        const file = await files.pickFile();
        if (!file) return;

        assertImportFileSize(file.sizeBytes);
        const backup = parseBackup(await file.readText());
        const confirmation = createConfirmation(selectUserData(store.getState()), backup);
        if (!(await dialogs.requestConfirmation(confirmation))) return;

        store.dispatch(restoreBackup(backup));
        showToast({ message: "Backup imported", detail: formatDataCounts(backup) });
    };

    const handleError = (error) =>
        reportFailure({
            message: "Not imported. Your data is unchanged.",
            detail: error.message
        });

    return {
        importBackup: () => runTask(importPickedFile).catch(handleError),
        isImporting: isRunning
    };
};
