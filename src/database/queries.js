// Every query is synchronous. A transaction callback must be too: the Expo driver commits
// before the promise of an async callback settles.
import { eq, getTableColumns, sql } from "drizzle-orm";

import { entitlement, nights, places, plans, reminders, settings } from "./schema";

const SINGLETON_ID = 1;

const upsertRow = (database, table, keyColumn, row) =>
    database
        .insert(table)
        .values(row)
        .onConflictDoUpdate({ target: keyColumn, set: row })
        .run();

// Building SQL costs drizzle more than running it costs SQLite, so one prepared statement
// serves every row. A missing key is stored as null.
const insertRows = (database, table, rows) => {
    const keys = Object.keys(getTableColumns(table));
    const placeholders = Object.fromEntries(
        keys.map((key) => [key, sql.placeholder(key)])
    );
    const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
    const statement = database.insert(table).values(placeholders).prepare();

    for (const row of rows) statement.run({ ...emptyRow, ...row });
};

const replaceRows = (database, table, rows) => {
    database.delete(table).run();
    insertRows(database, table, rows);
};

/** Returns the rows in insertion order. */
const readRows = (database, table) =>
    database
        .select()
        .from(table)
        .orderBy(sql`rowid`)
        .all();

const readSingleton = (database, table) => {
    const [row] = readRows(database, table);
    if (!row) return null;

    const { id, ...fields } = row;
    return fields;
};

const writeSingleton = (database, table, fields) =>
    upsertRow(database, table, table.id, { ...fields, id: SINGLETON_ID });

/** `settings` is null until it is first written. */
export const readUserData = (database) => ({
    places: readRows(database, places),
    settings: readSingleton(database, settings),
    nights: readRows(database, nights),
    plans: readRows(database, plans),
    reminders: readRows(database, reminders)
});

export const writeSettings = (database, fields) =>
    writeSingleton(database, settings, fields);

/** Replaces everything but the entitlement in one transaction. */
export const replaceUserData = (database, userData) =>
    database.transaction((transaction) => {
        replaceRows(transaction, places, userData.places);
        writeSettings(transaction, userData.settings);
        replaceRows(transaction, nights, userData.nights);
        replaceRows(transaction, plans, userData.plans);
        replaceRows(transaction, reminders, userData.reminders);
    });

export const writePlace = (database, place) =>
    upsertRow(database, places, places.id, place);

export const deletePlaceRow = (database, id) =>
    database.delete(places).where(eq(places.id, id)).run();

export const writeNight = (database, night) =>
    upsertRow(database, nights, nights.id, night);

export const insertNights = (database, newNights) =>
    database.transaction((transaction) => insertRows(transaction, nights, newNights));

export const deleteNightRow = (database, id) =>
    database.delete(nights).where(eq(nights.id, id)).run();

export const writePlan = (database, plan) => upsertRow(database, plans, plans.id, plan);

export const replaceReminders = (database, rows) =>
    database.transaction((transaction) => replaceRows(transaction, reminders, rows));

/** Returns null until the store has answered once. */
export const readEntitlement = (database) => readSingleton(database, entitlement);

export const writeEntitlement = (database, fields) =>
    writeSingleton(database, entitlement, fields);
