import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Returns the emptied directory for files on their way in or out. A shared file cannot be
 * deleted any sooner: on Android, the receiving app reads it after shareAsync resolves.
 */
const resetTransferDirectory = () => {
    const directory = new Directory(Paths.cache, "transfer");

    if (directory.exists) directory.delete();
    directory.create();
    return directory;
};

const readAndDeleteFile = async (file) => {
    try {
        return await file.text();
    } finally {
        file.delete();
    }
};

export const files = {
    /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
    shareTextFile: async ({ name, mimeType, text }) => {
        const file = new File(resetTransferDirectory(), name);

        file.create();
        file.write(text);
        await shareAsync(file.uri, { mimeType });
    },

    /**
     * Resolves to { name, sizeBytes, readText }, or to null when the user cancels. readText
     * can be called once.
     */
    pickFile: async () => {
        const { canceled, assets } = await getDocumentAsync({
            // Older Android versions label JSON and CSV as octet-stream.
            type: "*/*",
            // Makes the file below the app's own copy, which is safe to move and delete.
            copyToCacheDirectory: true
        });
        if (canceled) return null;

        // The move lets the next transfer delete a copy that is rejected unread.
        const file = new File(assets[0].uri);
        await file.move(resetTransferDirectory());

        return {
            name: assets[0].name,
            sizeBytes: file.size,
            readText: () => readAndDeleteFile(file)
        };
    }
};
