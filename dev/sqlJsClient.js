/**
 * Adapts a sql.js database to the part of expo-sqlite's client that drizzle calls.
 * onWrite is called after every statement that is not a SELECT.
 */
export const createSqlJsClient = (sqlJsDatabase, onWrite) => {
    const executeStatement = (sql, parameters, readRow) => {
        const statement = sqlJsDatabase.prepare(sql);
        const rows = [];

        try {
            statement.bind(parameters);
            while (statement.step()) rows.push(readRow(statement));
        } finally {
            statement.free();
        }
        if (!/^\s*select/i.test(sql)) onWrite?.();

        return {
            changes: sqlJsDatabase.getRowsModified(),
            getAllSync: () => rows,
            getFirstSync: () => rows[0] ?? null
        };
    };

    return {
        prepareSync: (sql) => ({
            executeSync: (parameters) =>
                executeStatement(sql, parameters, (statement) => statement.getAsObject()),
            executeForRawResultSync: (parameters) =>
                executeStatement(sql, parameters, (statement) => statement.get())
        })
    };
};
