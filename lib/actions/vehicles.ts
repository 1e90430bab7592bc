import { eq } from "drizzle-orm";

import { sessions, vehicles } from "@/lib/db/schema";
import { activeSessionOf } from "@/lib/db/sessions";
import { writeSettings } from "@/lib/db/settings";
import { vehicleRecord, type Vehicle } from "@/lib/rules/records";
import { refuse } from "@/lib/rules/refusal";

import type { Context } from "./context";
import { deletePhotoFiles, removeSessions } from "./removal";

export type VehicleDetails = Pick<Vehicle, "name" | "plate" | "color">;

/** A new vehicle becomes the chosen one. */
export async function addVehicle({ store, clock, newId }: Context, details: VehicleDetails): Promise<Vehicle> {
  const vehicle = vehicleRecord.parse({ ...details, id: newId(), createdAt: clock.now(), archivedAt: null });
  await store.write(async (db) => {
    await db.insert(vehicles).values(vehicle);
    await writeSettings(db, { chosenVehicleId: vehicle.id });
  });
  return vehicle;
}

export async function editVehicle(context: Context, vehicle: Vehicle, details: Partial<VehicleDetails>): Promise<void> {
  vehicleRecord.parse({ ...vehicle, ...details });
  await context.store.write((db) => db.update(vehicles).set(details).where(eq(vehicles.id, vehicle.id)));
  // Reminders name their vehicle.
  await context.syncReminders();
}

/** A vehicle whose history stays is archived, so that its name still labels those visits. */
export async function deleteVehicle(context: Context, id: string, history: "keep" | "delete"): Promise<void> {
  const photos = await context.store.write(async (db) => {
    if (await activeSessionOf(db, id)) refuse("vehicle.endFirst");
    const removed = history === "delete" ? await removeSessions(db, eq(sessions.vehicleId, id)) : null;
    const visits = await db.select({ id: sessions.id }).from(sessions).where(eq(sessions.vehicleId, id)).limit(1);
    if (visits.length > 0)
      await db.update(vehicles).set({ archivedAt: context.clock.now() }).where(eq(vehicles.id, id));
    else await db.delete(vehicles).where(eq(vehicles.id, id));
    return removed?.photos ?? [];
  });
  await deletePhotoFiles(context, photos);
}
