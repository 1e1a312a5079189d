import { useStore } from "react-redux";

import { formatNightsCsv } from "@/domain/csv/formatNightsCsv";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectNights } from "@/state/reducers/nightsReducer";
import { formatCount } from "@/utils/formatNumber";

/** Returns { exportCsv, isExporting }. The result is shown as a toast. */
export const useCsvExport = () => {
    const store = useStore();
    const { files } = useServices();
    const showToast = useToast();
    const { isRunning, runTask } = useExclusiveTask();

    const shareCsv = async () => {
        const nights = selectNights(store.getState());
        if (nights.length === 0) {
            showToast({ message: "There is nothing to export yet. Log a night first." });
            return;
        }

        await files.shareTextFile({
            name: `sunwake-nights-${selectDeviceDate(store.getState())}.csv`,
            mimeType: "text/csv",
            text: formatNightsCsv(nights)
        });
        showToast({
            message: `CSV file created with ${formatCount(nights.length, "night")}.`
        });
    };

    const handleError = (error) =>
        showToast({
            message: "The CSV file could not be shared. Please try again.",
            detail: error.message
        });

    return {
        exportCsv: () => runTask(shareCsv).catch(handleError),
        isExporting: isRunning
    };
};
