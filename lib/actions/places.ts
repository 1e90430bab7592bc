import { and, eq } from "drizzle-orm";

import { refreshPlaces, requirePlace, updatePlace } from "@/lib/db/places";
import { places, sessions } from "@/lib/db/schema";
import { isEnded } from "@/lib/db/sessions";
import { placeFiguresOf } from "@/lib/rules/places";
import { knownPlaceRecord, MAX_LENGTH, type Place } from "@/lib/rules/records";
import { refuse } from "@/lib/rules/refusal";

import type { Context } from "./context";
import { isOrWasMergedInto, removeSessions, undoableRemoval } from "./removal";
import type { Undoable } from "./undoable";

export async function editPlace(
  { store }: Context,
  id: string,
  changes: Partial<Pick<Place, "name" | "note" | "pinned">>,
): Promise<void> {
  await store.write(async (db) => {
    await updatePlace(db, knownPlaceRecord.parse({ ...(await requirePlace(db, id)), ...changes }));
    await refreshPlaces(db, [id]);
  });
}

/** The kept place takes the other's visits, note and anchor, and its name if it has none. */
export async function mergePlaces({ store }: Context, keptId: string, otherId: string): Promise<void> {
  await store.write(async (db) => {
    const [kept, other] = [await requirePlace(db, keptId), await requirePlace(db, otherId)];
    if (kept.id === other.id) return;
    const note = [...new Set([kept.note, other.note])].filter(Boolean).join("\n") || null;
    if (note && note.length > MAX_LENGTH.note) refuse("place.notesTooLong", { max: MAX_LENGTH.note });
    await updatePlace(db, { ...kept, note, name: kept.name ?? other.name, pinned: kept.pinned || other.pinned });
    await updatePlace(db, { ...other, note: null, name: null, pinned: false, ...placeFiguresOf([], 0) });
    await db.update(places).set({ mergedIntoId: kept.id }).where(isOrWasMergedInto(other.id));
    await db.update(sessions).set({ placeId: kept.id }).where(eq(sessions.placeId, other.id));
    await refreshPlaces(db, [kept.id]);
  });
}

/** Removes a place with all its visits. A vehicle that is parked there now stays parked. */
export async function forgetPlace(context: Context, id: string): Promise<Undoable> {
  const removed = await context.store.write(async (db) => {
    const place = await requirePlace(db, id);
    const anchors = await db.select().from(places).where(isOrWasMergedInto(place.id));
    const visits = await removeSessions(db, and(eq(sessions.placeId, place.id), isEnded)!);
    await db.delete(places).where(eq(places.id, place.id));
    return { ...visits, places: anchors };
  });
  return undoableRemoval(context, removed);
}
