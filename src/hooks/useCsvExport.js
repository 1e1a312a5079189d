import { useRef, useState } from "react";
import { useSelector } from "react-redux";

import { formatNightsCsv } from "@/domain/csv/formatNightsCsv";
import { selectDeviceDate } from "@/state/reducers/clockReducer";
import { selectNights } from "@/state/reducers/nightsReducer";
import { formatCount } from "@/utils/formatNumber";

import { usePlusGate } from "./usePlusGate";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

/** Returns { exportCsv, isExporting }. For a free user, exportCsv opens Upgrade first. */
export const useCsvExport = () => {
    const { files } = useServices();
    const { requirePlus } = usePlusGate();
    const showToast = useToast();
    const nights = useSelector(selectNights);
    const date = useSelector(selectDeviceDate);
    const [isExporting, setIsExporting] = useState(false);
    const isSharingRef = useRef(false);

    const shareCsv = async () => {
        if (isSharingRef.current) return;
        isSharingRef.current = true;
        setIsExporting(true);
        try {
            await files.shareTextFile({
                name: `sunwake-nights-${date}.csv`,
                mimeType: "text/csv",
                text: formatNightsCsv(nights)
            });
            showToast({
                message: `CSV file created with ${formatCount(nights.length, "night")}.`
            });
        } catch (error) {
            showToast({
                message: "The CSV file could not be shared. Please try again.",
                detail: error.message
            });
        } finally {
            isSharingRef.current = false;
            setIsExporting(false);
        }
    };

    const shareUnlessEmpty = () => {
        if (nights.length > 0) shareCsv();
        else showToast({ message: "There is nothing to export yet. Log a night first." });
    };

    return { exportCsv: () => requirePlus("csvExport", shareUnlessEmpty), isExporting };
};
