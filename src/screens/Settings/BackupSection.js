import { useState } from "react";

import ListGroup from "@/components/ListGroup";
import ResultNotice from "@/components/ResultNotice";
import { useBackupImport } from "@/hooks/useBackupImport";

import ActionRow from "./ActionRow";
import { useBackupExport } from "./useBackupExport";

const BackupSection = () => {
    // A failure stays on screen until the next attempt, since its cause takes time to read.
    const [failure, setFailure] = useState(null);
    const { exportBackup, isExporting } = useBackupExport({ onFailure: setFailure });
    const { importBackup, isImporting } = useBackupImport({ onFailure: setFailure });
    const isBusy = isExporting || isImporting;

    const startTask = (runTask) => {
        setFailure(null);
        runTask();
    };

    return (
        <>
            <ListGroup title="Backup">
                <ActionRow
                    icon="share-outline"
                    title="Export backup"
                    subtitle="Places, nights, plans and settings in one file"
                    isBusy={isExporting}
                    disabled={isBusy}
                    onPress={() => startTask(exportBackup)}
                />
                <ActionRow
                    icon="download-outline"
                    title="Import backup"
                    subtitle="Replaces the data on this device"
                    isBusy={isImporting}
                    disabled={isBusy}
                    onPress={() => startTask(importBackup)}
                />
            </ListGroup>
            {failure && (
                <ResultNotice isError title={failure.message} message={failure.detail} />
            )}
        </>
    );
};

export default BackupSection;
