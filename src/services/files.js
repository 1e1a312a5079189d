import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
    /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
    shareTextFile: async ({ name, mimeType, text }) => {
        const file = new File(Paths.cache, name);

        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType });
    },

    /** Resolves to { name, sizeBytes, readText }, or to null when the user cancels. */
    pickFile: async () => {
        // Older Android versions label JSON and CSV as octet-stream.
        const { canceled, assets } = await getDocumentAsync({ type: "*/*" });
        if (canceled) return null;

        const file = new File(assets[0].uri);
        return {
            name: assets[0].name,
            sizeBytes: file.size,
            readText: () => file.text()
        };
    }
};
