import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import migrations from "./migrations/migrations";

/** Wraps an open SQLite client and applies the pending migrations. */
export const openDatabase = async (sqliteClient) => {
    const database = drizzle(sqliteClient, { casing: "snake_case" });

    await migrate(database, migrations);
    return database;
};
