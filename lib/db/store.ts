import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import migrations from "@/drizzle/migrations.json";
import type { SqlConnection } from "@/lib/device/sqlite.types";
import { createQueue } from "@/lib/rules/queue";
import { refuse } from "@/lib/rules/refusal";

export type Db = Omit<SqliteRemoteDatabase, "query"> & Pick<SqlConnection, "query">;
type Job<T> = (db: Db) => Promise<T>;

/** The one connection. Jobs run one at a time, so that no query can join another job's transaction. */
export interface Store {
  read<T>(job: Job<T>): Promise<T>;
  /** Runs the job in a transaction: all of it is stored, or none. */
  write<T>(job: Job<T>): Promise<T>;
  /** Rewrites the file and empties its log, so that nothing deleted is left in either. */
  scrub(): Promise<void>;
  onChange(listener: () => void): () => void;
}

const PRAGMAS = `pragma foreign_keys = on; pragma secure_delete = on; pragma temp_store = memory;`;

/** A savepoint is a transaction that can also stand inside another. */
export async function atomically<T>(connection: Pick<SqlConnection, "query">, job: () => Promise<T>): Promise<T> {
  await connection.query("savepoint job", []);
  try {
    const result = await job();
    await connection.query("release job", []);
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and this fails with nothing left to do.
    await connection
      .query("rollback to job", [])
      .then(() => connection.query("release job", []))
      .catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection): Promise<void> {
  const version = Number((await connection.query("pragma user_version", []))[0]?.[0]);
  if (version > migrations.length) refuse("error.newerDatabase");
  if (version === migrations.length) return;
  await atomically(connection, () =>
    connection.exec(`${migrations.slice(version).join("\n")}\npragma user_version = ${migrations.length};`),
  );
}

export async function openStore(connection: SqlConnection): Promise<Store> {
  await connection.exec(PRAGMAS);
  await migrate(connection);

  const listeners = new Set<() => void>();
  const enqueue = createQueue();
  let hasChanged = false;
  const query: SqlConnection["query"] = (sql, params) => {
    hasChanged ||= /^(insert|update|delete)/.test(sql);
    return connection.query(sql, params);
  };
  const orm = drizzle(async (sql, params, method) => {
    const rows = await query(sql, params);
    return { rows: method === "get" ? rows[0]! : rows };
  });
  const db = Object.assign(orm, { query });

  const read = <T>(job: Job<T>): Promise<T> =>
    enqueue(async () => {
      hasChanged = false;
      const result = await job(db);
      if (hasChanged) listeners.forEach((listener) => listener());
      return result;
    });

  return {
    read,
    write: (job) => read(() => atomically(db, () => job(db))),
    scrub: () => read(() => connection.exec("vacuum; pragma wal_checkpoint(truncate);")),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
