import { useStore } from "react-redux";

import { formatBackup } from "@/domain/backup/backup";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectUserData } from "@/state/userData";
import { formatDataCounts } from "@/utils/formatDataCounts";

/** Returns { exportBackup, isExporting }. A failure calls onFailure({ message, detail }). */
export const useBackupExport = ({ onFailure }) => {
    const store = useStore();
    const { files } = useServices();
    const showToast = useToast();
    const { isRunning, runTask } = useExclusiveTask();

    const shareBackup = async () => {
        const userData = selectUserData(store.getState());

        await files.shareTextFile({
            name: `sunwake-backup-${selectDeviceDate(store.getState())}.json`,
            mimeType: "application/json",
            text: formatBackup(userData)
        });
        // The share sheet does not report whether the file was sent anywhere.
        showToast({
            message: `Backup file created with ${formatDataCounts(userData)}.`,
            detail: "Check that it arrived where you sent it."
        });
    };

    const handleError = (error) =>
        onFailure({ message: "The backup could not be shared.", detail: error.message });

    return {
        exportBackup: () => runTask(shareBackup).catch(handleError),
        isExporting: isRunning
    };
};
