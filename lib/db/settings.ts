import { count } from "drizzle-orm";

import type { StoredSettings } from "@/lib/rules/records";

import { setAside, settings } from "./schema";
import type { Db } from "./store";
import { validated } from "./validation";

export async function readSettings(db: Db): Promise<StoredSettings> {
  const rows = await validated(db, "settings", await db.select().from(settings));
  return Object.fromEntries(rows.map(({ id, value }) => [id, value]));
}

export async function writeSettings(db: Db, changes: StoredSettings): Promise<void> {
  for (const [id, value] of Object.entries(changes)) {
    await db.insert(settings).values({ id, value }).onConflictDoUpdate({ target: settings.id, set: { value } });
  }
}

export async function countSetAside(db: Db): Promise<number> {
  return (await db.select({ rows: count() }).from(setAside))[0]!.rows;
}
