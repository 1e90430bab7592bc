import { eq, inArray, or, type SQL } from "drizzle-orm";

import { insertRows } from "@/lib/db/bulk";
import { findPlace, refreshPlaces } from "@/lib/db/places";
import { photos, places, sessions, timers } from "@/lib/db/schema";
import type { Db } from "@/lib/db/store";
import { allVehicles } from "@/lib/db/vehicles";
import { refuse } from "@/lib/rules/refusal";

import type { Context } from "./context";
import { undoable, type Undoable } from "./undoable";

export interface Removed {
  sessions: (typeof sessions.$inferSelect)[];
  photos: (typeof photos.$inferSelect)[];
  timers: (typeof timers.$inferSelect)[];
  places: (typeof places.$inferSelect)[];
}

export const isOrWasMergedInto = (id: string): SQL => or(eq(places.id, id), eq(places.mergedIntoId, id))!;

/** Deletes sessions with their photos and timers, and returns all that it would take to put them back. */
export async function removeSessions(db: Db, where: SQL): Promise<Removed> {
  const ids = db.select({ id: sessions.id }).from(sessions).where(where);
  const placeIds = db.select({ id: sessions.placeId }).from(sessions).where(where);
  const removed = {
    sessions: await db.select().from(sessions).where(where),
    photos: await db.select().from(photos).where(inArray(photos.sessionId, ids)),
    timers: await db.select().from(timers).where(inArray(timers.sessionId, ids)),
    places: await db
      .select()
      .from(places)
      .where(or(inArray(places.id, placeIds), inArray(places.mergedIntoId, placeIds))),
  };
  await db.delete(sessions).where(where);
  await refreshPlaces(
    db,
    removed.sessions.map((session) => session.placeId),
  );
  return removed;
}

async function checkVehicles(db: Db, removed: Removed): Promise<void> {
  const vehicleIds = new Set((await allVehicles(db)).map((vehicle) => vehicle.id));
  if (removed.sessions.some((session) => !vehicleIds.has(session.vehicleId))) refuse("error.vehicleGone");
}

async function putBack(db: Db, removed: Removed): Promise<void> {
  // In the meantime a place may have gone, stayed or been merged into another.
  const currentIds = new Map<string | null, string>();
  for (const place of removed.places.filter(({ mergedIntoId }) => !mergedIntoId)) {
    const current = await findPlace(db, place.id);
    const anchors = removed.places.filter(({ mergedIntoId }) => mergedIntoId === place.id);
    if (!current)
      await db
        .insert(places)
        .values([place, ...anchors])
        .onConflictDoNothing();
    currentIds.set(place.id, current?.id ?? place.id);
  }
  const visits = removed.sessions.map((session) => ({ ...session, placeId: currentIds.get(session.placeId) ?? null }));
  await insertRows(db, sessions, visits);
  await insertRows(db, photos, removed.photos);
  await insertRows(db, timers, removed.timers);
  await refreshPlaces(db, [...currentIds.values()]);
}

/** The rows have gone by now, so a file that will not go is left for the next launch to sweep. */
export async function deletePhotoFiles({ files }: Context, removed: { fileUri: string }[]): Promise<void> {
  for (const { fileUri } of removed) await files.remove(fileUri).catch(() => undefined);
}

/** The photo files stay until the chance to undo has passed. */
export function undoableRemoval(context: Context, removed: Removed): Undoable {
  return undoable(context, {
    check: (db) => checkVehicles(db, removed),
    revert: (db) => putBack(db, removed),
    finish: () => deletePhotoFiles(context, removed.photos),
  });
}
