import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { SqlValue } from "@/lib/device/sqlite.types";

import type { Db } from "./store";

const ROWS_PER_STATEMENT = 200;

/** Inserts any number of rows. Drizzle's builder takes longer over thousands of rows than SQLite does. */
export async function insertRows<T extends SQLiteTable>(db: Db, table: T, rows: T["$inferSelect"][]): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const head = `insert into ${getTableName(table)} (${columns.map(([, column]) => column.name).join()}) values `;
  const tuple = `(${columns.map(() => "?").join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch: Record<string, unknown>[] = rows.slice(start, start + ROWS_PER_STATEMENT);
    const values: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        values.push(row[key] === null ? null : (column.mapToDriverValue(row[key]) as SqlValue));
      }
    }
    await db.query(head + batch.map(() => tuple).join(), values);
  }
}
