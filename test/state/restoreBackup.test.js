import { sql } from "drizzle-orm";

import { readEntitlement, readUserData } from "@/database/queries";
import { formatBackup, parseBackup } from "@/domain/backup/backup";
import { assertImportFileSize } from "@/domain/files/importFileSize";
import { refreshEntitlement, selectIsPlus } from "@/state/reducers/entitlementReducer";
import { restoreBackup, selectUserData } from "@/state/userData";

import {
    createSampleData,
    createSampleNights,
    createUserData
} from "../../dev/sampleData";
import backupV1 from "../fixtures/backup-v1.json";
import { createBackupText } from "../support/backupFixture";
import { createTestStore } from "../support/createTestStore";

const SAMPLE_DATA = createSampleData("2027-04-14");

test("replaces the database with a version-1 backup", async () => {
    const { store, database } = await createTestStore({ data: SAMPLE_DATA });
    const { version, ...expectedData } = backupV1;

    store.dispatch(restoreBackup(parseBackup(createBackupText())));

    expect(readUserData(database)).toMatchObject(expectedData);
});

test("loads the restored data into the store", async () => {
    const { store, database } = await createTestStore({ data: SAMPLE_DATA });

    store.dispatch(restoreBackup(parseBackup(createBackupText())));

    expect(selectUserData(store.getState())).toEqual(readUserData(database));
});

test("keeps the device's entitlement", async () => {
    const { store, database } = await createTestStore({ isPlus: true });
    await store.dispatch(refreshEntitlement());

    store.dispatch(restoreBackup(parseBackup(createBackupText())));

    expect(selectIsPlus(store.getState())).toBe(true);
    expect(readEntitlement(database).plus).toBe(true);
});

test("changes nothing when the replace fails after the nights are written", async () => {
    const { store, database } = await createTestStore({ data: SAMPLE_DATA });
    const expectedRows = readUserData(database);
    const expectedState = store.getState();
    const backup = parseBackup(createBackupText());
    database.run(
        sql`CREATE TRIGGER fail_insert BEFORE INSERT ON plans
            BEGIN SELECT RAISE(ABORT, 'disk is full'); END`
    );

    expect(() => store.dispatch(restoreBackup(backup))).toThrow("disk is full");
    expect(readUserData(database)).toEqual(expectedRows);
    expect(store.getState()).toBe(expectedState);
});

test("imports a backup of 36,500 nights", async () => {
    const nights = createSampleNights({
        lastDate: "2027-04-14",
        nightCount: 36_500,
        timeZone: "UTC"
    });
    const text = formatBackup(createUserData({ nights }));
    const { store, database } = await createTestStore();

    assertImportFileSize(Buffer.byteLength(text));
    store.dispatch(restoreBackup(parseBackup(text)));

    expect(readUserData(database).nights).toHaveLength(36_500);
});
