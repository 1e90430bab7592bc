import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { SqlValue } from "@/lib/device/sqlite.types";

import type { Db } from "./store";

const ROWS_PER_STATEMENT = 200;

/** Drizzle's builder takes longer over thousands of rows than SQLite does. */
async function writeRows(db: Db, table: SQLiteTable, rows: Record<string, unknown>[], tail: string): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const head = `insert into ${getTableName(table)} (${columns.map(([, column]) => column.name).join()}) values `;
  const tuple = `(${columns.map(() => "?").join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const values: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        values.push(row[key] === null ? null : (column.mapToDriverValue(row[key]) as SqlValue));
      }
    }
    await db.query(head + batch.map(() => tuple).join() + tail, values);
  }
}

export const insertRows = <T extends SQLiteTable>(db: Db, table: T, rows: T["$inferSelect"][]): Promise<void> =>
  writeRows(db, table, rows, "");

/** Overwrites any number of rows by their ids. */
export function updateRows<T extends SQLiteTable>(db: Db, table: T, rows: T["$inferSelect"][]): Promise<void> {
  const names = Object.values(getTableColumns(table)).flatMap(({ name }) => (name === "id" ? [] : name));
  return writeRows(
    db,
    table,
    rows,
    ` on conflict (id) do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`,
  );
}
