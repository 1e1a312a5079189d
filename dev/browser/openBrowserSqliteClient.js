import { Asset } from "expo-asset";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import wasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import { createSqlJsClient } from "../sqlJsClient";

const encodeBytes = (bytes) =>
    Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");

const decodeBytes = (text) =>
    Uint8Array.from(text, (character) => character.charCodeAt(0));

/** Opens an in-memory database that is copied to localStorage after each write. */
export const openBrowserSqliteClient = async (databaseName) => {
    const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
    const database = new sqlJs.Database(
        decodeBytes(localStorage.getItem(databaseName) ?? "")
    );
    let isSavePending = false;

    // export() reopens the connection. Transactions are synchronous, so a microtask runs
    // after the current one has ended.
    const scheduleSave = () => {
        if (isSavePending) return;

        isSavePending = true;
        queueMicrotask(() => {
            isSavePending = false;
            localStorage.setItem(databaseName, encodeBytes(database.export()));
        });
    };

    return createSqlJsClient(database, scheduleSave);
};
