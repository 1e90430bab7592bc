import { eq, sql } from "drizzle-orm";

import type { Vehicle } from "@/lib/rules/records";

import { sessions, vehicles } from "./schema";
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

export async function hasHistory(db: Db, vehicleId: string): Promise<boolean> {
  const found = await db.select({ id: sessions.id }).from(sessions).where(eq(sessions.vehicleId, vehicleId)).limit(1);
  return found.length > 0;
}
