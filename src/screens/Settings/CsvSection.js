import { router } from "expo-router";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import { usePlusGate } from "@/hooks/usePlusGate";

import ActionRow from "./ActionRow";
import { useCsvExport } from "./useCsvExport";

const CsvSection = () => {
    const { isPlus, requirePlus } = usePlusGate();
    const { exportCsv, isExporting } = useCsvExport();

    return (
        <ListGroup title="Sleep log">
            <ActionRow
                icon="grid-outline"
                title="Export CSV"
                subtitle="One row per night, for a spreadsheet"
                isLocked={!isPlus}
                isBusy={isExporting}
                onPress={() => requirePlus("csvExport", exportCsv)}
            />
            <ListRow
                icon="moon-outline"
                title="Import nights"
                subtitle="Add nights from a CSV file or another app"
                onPress={() => router.navigate("/import")}
            />
        </ListGroup>
    );
};

export default CsvSection;
