import initSqlJs from "sql.js";

import { openDatabase } from "@/database/openDatabase";
import { replaceUserData } from "@/database/queries";

import { createUserData } from "../../dev/sampleData";
import { createSqlJsClient } from "../../dev/sqlJsClient";

/**
 * Returns { client, database, rejectWrites } for real in-memory SQLite, seeded with the
 * partial user data if given. After rejectWrites(), every write fails.
 */
export const createTestDatabase = async (data) => {
    const sqlJs = await initSqlJs();
    const sqlJsDatabase = new sqlJs.Database();
    const client = createSqlJsClient(sqlJsDatabase);
    const database = await openDatabase(client);

    if (data) replaceUserData(database, createUserData(data));
    return {
        client,
        database,
        rejectWrites: () => sqlJsDatabase.run("PRAGMA query_only = ON")
    };
};
