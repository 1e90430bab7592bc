import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import { claimDatabase, journalPragmas } from "./database-file";
import type { SqlConnection } from "./sqlite.types";

const KEPT_STATEMENTS = 100;

/** The async API, which is the one that works in the browser too. */
export async function connectDatabase(): Promise<SqlConnection> {
  await claimDatabase();
  const database = await openDatabaseAsync("parking.db");
  await database.execAsync(journalPragmas);

  // Each call crosses a thread, so statements stay prepared, the most recently used last.
  const statements = new Map<string, SQLiteStatement>();
  async function drop(sql: string): Promise<void> {
    // Finalising a failed statement repeats its error in vaguer words.
    await statements
      .get(sql)
      ?.finalizeAsync()
      .catch(() => undefined);
    statements.delete(sql);
  }

  return {
    exec: (script) => database.execAsync(script),
    async query(sql, params) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > KEPT_STATEMENTS) await drop(statements.keys().next().value!);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return await result.getAllAsync();
      } catch (error) {
        await drop(sql);
        throw error;
      }
    },
  };
}
