import { desc } from "drizzle-orm";

import type { Region } from "@/lib/rules/records";

import { regions } from "./schema";
import type { Db } from "./store";
import { validated } from "./validation";

export async function allRegions(db: Db): Promise<Region[]> {
  return validated(db, "regions", await db.select().from(regions).orderBy(desc(regions.createdAt)));
}
