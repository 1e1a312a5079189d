import { router } from "expo-router";
import { useSelector } from "react-redux";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import { useCsvExport } from "@/hooks/useCsvExport";
import { selectIsPlus } from "@/state/reducers/entitlementReducer";

import ActionRow from "./ActionRow";

const CsvSection = () => {
    const isPlus = useSelector(selectIsPlus);
    const { exportCsv, isExporting } = useCsvExport();

    return (
        <ListGroup title="Sleep log">
            <ActionRow
                icon="grid-outline"
                title="Export CSV"
                subtitle="One row per night, for a spreadsheet"
                isLocked={!isPlus}
                isBusy={isExporting}
                onPress={exportCsv}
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
