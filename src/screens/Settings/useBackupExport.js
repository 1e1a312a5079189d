import { useState } from "react";
import { useStore } from "react-redux";

import { formatBackup } from "@/domain/backup/backup";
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
    const [isExporting, setIsExporting] = useState(false);

    const exportBackup = async () => {
        const userData = selectUserData(store.getState());

        setIsExporting(true);
        try {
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
        } catch (error) {
            onFailure({
                message: "The backup could not be shared.",
                detail: error.message
            });
        }
        setIsExporting(false);
    };

    return { exportBackup, isExporting };
};
