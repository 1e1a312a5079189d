// jest-expo backs expo-file-system with an in-memory file system.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { files } from "@/services/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: "backup.json", mimeType: "application/json", text: "Tromsø 🌅" };

const listFileNames = (directory) =>
    directory
        .list()
        .flatMap((entry) =>
            entry instanceof Directory ? listFileNames(entry) : entry.name
        );

/** Makes the next pick return a copy in the cache, as the native module does. */
const preparePickedCopy = (text) => {
    const copy = new File(Paths.cache, "copy.json");

    copy.create();
    copy.write(text);
    getDocumentAsync.mockResolvedValueOnce({
        canceled: false,
        assets: [{ name: "My backup.json", uri: copy.uri }]
    });
};

beforeEach(() => {
    for (const entry of Paths.cache.list()) entry.delete();
});

describe("shareTextFile", () => {
    test("shares a named file with its text and MIME type", async () => {
        await files.shareTextFile(BACKUP);

        const [uri, options] = shareAsync.mock.lastCall;
        expect(uri).toMatch(/\/backup\.json$/);
        expect(await new File(uri).text()).toBe(BACKUP.text);
        expect(options).toEqual({ mimeType: "application/json" });
    });

    test("keeps only the latest file in the cache", async () => {
        await files.shareTextFile(BACKUP);

        await files.shareTextFile({ ...BACKUP, name: "latest.json" });

        expect(listFileNames(Paths.cache)).toEqual(["latest.json"]);
    });
});

describe("pickFile", () => {
    test("resolves to null on cancellation", async () => {
        getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

        expect(await files.pickFile()).toBeNull();
    });

    test("returns the original name, the size in bytes and the text", async () => {
        preparePickedCopy("Tromsø");

        const file = await files.pickFile();

        expect(file).toMatchObject({ name: "My backup.json", sizeBytes: 7 });
        expect(await file.readText()).toBe("Tromsø");
    });

    test("deletes the copy once it is read", async () => {
        preparePickedCopy("{}");
        const file = await files.pickFile();

        await file.readText();

        expect(listFileNames(Paths.cache)).toEqual([]);
    });

    test("deletes an unread copy on the next transfer", async () => {
        preparePickedCopy("{}");
        await files.pickFile();

        await files.shareTextFile(BACKUP);

        expect(listFileNames(Paths.cache)).toEqual(["backup.json"]);
    });
});
