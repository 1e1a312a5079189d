/**
 * Adapts a sql.js database to the part of expo-sqlite's client that drizzle calls.
 * onWrite is called after every statement that is not a SELECT. drizzle never finalizes a
 * statement; sql.js frees them all on export() and close().
 */
export const createSqlJsClient = (sqlJsDatabase, onWrite) => ({
    prepareSync: (sql) => {
        const statement = sqlJsDatabase.prepare(sql);
        const isWrite = !/^\s*select/i.test(sql);

        const executeStatement = (parameters, readRow) => {
            const rows = [];

            try {
                statement.bind(parameters);
                while (statement.step()) rows.push(readRow());
            } finally {
                statement.reset();
            }
            if (isWrite) onWrite?.();

            return {
                changes: sqlJsDatabase.getRowsModified(),
                getAllSync: () => rows,
                getFirstSync: () => rows[0] ?? null
            };
        };

        return {
            executeSync: (parameters) =>
                executeStatement(parameters, () => statement.getAsObject()),
            executeForRawResultSync: (parameters) =>
                executeStatement(parameters, () => statement.get())
        };
    }
});
