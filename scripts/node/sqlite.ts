import initSqlJs from "sql.js";

import type { SqlConnection } from "@/lib/device/sqlite.types";

export interface NodeDatabase extends SqlConnection {
  /** The database file. Taking it resets the connection's pragmas. */
  fileBytes(): Uint8Array;
}

const engine = initSqlJs();

/** Real SQLite, compiled to WebAssembly, for scripts and tests. */
export async function openNodeDatabase(file?: Uint8Array): Promise<NodeDatabase> {
  const database = new (await engine).Database(file);
  return {
    async query(sql, params) {
      const statement = database.prepare(sql);
      try {
        statement.bind(params);
        const rows: unknown[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    exec: async (script) => void database.exec(script),
    fileBytes: () => database.export(),
  };
}
