import { gt } from "drizzle-orm";

import { sessionRecord } from "@/lib/rules/records";

import { updateRows } from "./bulk";
import { sessionRow } from "./derived";
import { refillPlaces } from "./refresh-places";
import { sessions } from "./schema";
import type { Db } from "./store";

const PAGE_SIZE = 2000;

/** Works every derived column out again, since a release can add one or change how one is made. */
export async function refillDerived(db: Db): Promise<void> {
  for (let after: string | undefined = ""; after !== undefined;) {
    const page: (typeof sessions.$inferSelect)[] = await db
      .select()
      .from(sessions)
      .where(gt(sessions.id, after))
      .orderBy(sessions.id)
      .limit(PAGE_SIZE);
    const outdated = page.flatMap((stored) => {
      // A damaged row is left for the first read to set aside.
      const { data } = sessionRecord.safeParse(stored);
      const row = data && sessionRow(data);
      return row &&
        Object.entries(row).some(([key, value]) => !(key in data) && value !== stored[key as keyof typeof row])
        ? [row]
        : [];
    });
    await updateRows(db, sessions, outdated);
    after = page[PAGE_SIZE - 1]?.id;
  }
  await refillPlaces(db);
}
