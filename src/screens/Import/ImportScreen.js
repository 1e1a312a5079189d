import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";

import ImportActions from "./ImportActions";
import ImportIntro from "./ImportIntro";
import ImportPreview from "./ImportPreview";
import ImportStatus from "./ImportStatus";
import { useCsvImport } from "./useCsvImport";

const renderContent = (state) => {
    if (state.status === "idle") return <ImportIntro />;
    if (state.preview) {
        return <ImportPreview fileName={state.fileName} preview={state.preview} />;
    }
    return <ImportStatus state={state} />;
};

const ImportScreen = () => {
    const { state, chooseFile, importNights } = useCsvImport();

    return (
        <Screen
            hasColumns
            isScrollable={!state.preview}
            header={<StackHeader title="Import nights" />}
            footer={
                <ImportActions
                    state={state}
                    onChooseFile={chooseFile}
                    onImport={importNights}
                />
            }
        >
            {renderContent(state)}
        </Screen>
    );
};

export default ImportScreen;
