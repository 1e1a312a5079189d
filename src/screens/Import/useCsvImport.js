import { useState } from "react";
import { useStore } from "react-redux";

import { createImportPreview } from "@/domain/csv/importPreview";
import { parseNightsCsv } from "@/domain/csv/parseNightsCsv";
import { assertImportFileSize } from "@/domain/files/importFileSize";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectDeviceDate, selectDeviceTimeZone } from "@/state/reducers/clockReducer";
import { addNights, selectNights } from "@/state/reducers/nightsReducer";

// Parsing and writing block the JS thread, so the busy state needs time to render first.
const RENDER_DELAY_MS = 50;

const waitForRender = () =>
    new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));

// iOS rejects a file in another encoding, where Android substitutes characters.
const readFileText = (file) =>
    file.readText().catch((cause) => {
        throw new Error(
            "This file could not be read as text. Open it in a spreadsheet and save it as “CSV UTF-8”.",
            { cause }
        );
    });

/**
 * Returns { state, chooseFile, importNights }. By state.status, state also has:
 * "idle": nothing; "reading": fileName; "failed": fileName, message; "previewing" and
 * "importing": fileName, parsedFile, preview; "imported": nightCount.
 */
export const useCsvImport = () => {
    const store = useStore();
    const { files } = useServices();
    const guardedDispatch = useGuardedDispatch();
    const showToast = useToast();
    const [state, setState] = useState({ status: "idle" });
    const { runTask } = useExclusiveTask();

    const compareWithLog = (parsedFile) =>
        createImportPreview(
            parsedFile,
            selectNights(store.getState()),
            selectDeviceDate(store.getState())
        );

    const previewFile = async (file) => {
        const fileName = file.name;

        try {
            assertImportFileSize(file.sizeBytes);
            setState({ status: "reading", fileName });
            await waitForRender();

            const timeZone = selectDeviceTimeZone(store.getState());
            const parsedFile = parseNightsCsv(await readFileText(file), timeZone);
            const preview = compareWithLog(parsedFile);
            setState({ status: "previewing", fileName, parsedFile, preview });
        } catch (error) {
            setState({ status: "failed", fileName, message: error.message });
        }
    };

    const pickAndPreviewFile = async () => {
        try {
            const file = await files.pickFile();
            if (file) await previewFile(file);
        } catch (error) {
            showToast({
                message: "The file could not be opened. Please try again.",
                detail: error.message
            });
        }
    };

    const addNewNights = async () => {
        setState({ ...state, status: "importing" });
        await waitForRender();

        // Undo or a deep link can change the log while the preview is open.
        const { newNights } = compareWithLog(state.parsedFile);
        const isAdded = await guardedDispatch(
            addNights(newNights),
            "The nights could not be added. Your log is unchanged."
        );
        setState(isAdded ? { status: "imported", nightCount: newNights.length } : state);
    };

    return {
        state,
        chooseFile: () => runTask(pickAndPreviewFile),
        importNights: () => runTask(addNewNights)
    };
};
