import { sql } from "drizzle-orm";

import type { Vehicle } from "@/lib/rules/records";

import { vehicles } from "./schema";
import type { Db } from "./store";
import { validated } from "./validation";

/** Archived vehicles too, since their names label old visits. */
export async function allVehicles(db: Db): Promise<Vehicle[]> {
  const rows = await db
    .select()
    .from(vehicles)
    .orderBy(vehicles.createdAt, sql`rowid`);
  const sound = await validated(db, "vehicles", rows);
  // A damaged vehicle has just been given a stand-in.
  return sound.length === rows.length ? sound : allVehicles(db);
}

export const inUse = (all: Vehicle[]): Vehicle[] => all.filter((vehicle) => vehicle.archivedAt === null);
