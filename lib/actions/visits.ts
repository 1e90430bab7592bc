import { and, eq } from "drizzle-orm";

import { visitPage, type Visit, type VisitFilter, type VisitKey } from "@/lib/db/history";
import { insertPlace, refreshPlaces, requirePlace } from "@/lib/db/places";
import { sessions } from "@/lib/db/schema";
import { isEnded, requireSession, updateSession } from "@/lib/db/sessions";
import { allVehicles } from "@/lib/db/vehicles";
import { CACHE } from "@/lib/device/files.types";
import { checkStay } from "@/lib/rules/forms";
import type { Session } from "@/lib/rules/records";
import { refuse } from "@/lib/rules/refusal";
import { visitsCsv } from "@/lib/rules/visits-csv";
import { wallTime } from "@/lib/rules/zoned-time";

import type { Context, Undoable } from "./context";
import { startParking, type Parked, type ParkRequest, type Spot, type Carried } from "./parking";
import { removeSessions, undoableRemoval } from "./removal";

const EXPORT_PAGE_SIZE = 1000;

/** What reuse takes from a visit. The cost, timer and photos belonged to that day. */
export function reusedFrom(visit: Session): Spot & Carried {
  const { lat, lng, accuracyM, source, placeId, address, type, note } = visit;
  const noteFrom = note === null ? null : (visit.noteFrom ?? visit.startedAt);
  return { lat, lng, accuracyM, source, placeId, address, type, note, noteFrom };
}

export async function reuseVisit(context: Context, request: ParkRequest, id: string): Promise<Parked> {
  return startParking(context, request, reusedFrom(await context.store.read((db) => requireSession(db, id))));
}

export async function retimeVisit(
  { store, clock }: Context,
  id: string,
  startedAt: number,
  endedAt: number,
): Promise<void> {
  await store.write(async (db) => {
    const visit = await requireSession(db, id);
    if (visit.endedAt === null) refuse("error.stillParked");
    await updateSession(db, { ...visit, ...checkStay(startedAt, endedAt, Math.max(clock.now(), visit.endedAt)) });
    await refreshPlaces(db, [visit.placeId]);
  });
}

/** Moves a visit to another place, to a new one at its own spot, or to none. */
export async function moveVisit(context: Context, id: string, to: { id: string } | "new" | "none"): Promise<void> {
  await context.store.write(async (db) => {
    const visit = await requireSession(db, id);
    let placeId: string | null = null;
    if (to === "new") placeId = await insertPlace(db, context.newId(), visit, context.clock.now());
    else if (to !== "none") placeId = (await requirePlace(db, to.id)).id;
    await updateSession(db, { ...visit, placeId });
    await refreshPlaces(db, [visit.placeId, placeId]);
  });
}

export async function deleteVisit(context: Context, id: string): Promise<Undoable> {
  return undoableRemoval(
    context,
    await context.store.write((db) => removeSessions(db, and(eq(sessions.id, id), isEnded)!)),
  );
}

export async function exportVisits(context: Context, filter: VisitFilter): Promise<string> {
  const { store, clock, files, regional } = context;
  const visits: Visit[] = [];
  let after: VisitKey | null = null;
  do {
    const page = await store.read((db) => visitPage(db, filter, after, EXPORT_PAGE_SIZE));
    visits.push(...page.visits);
    after = page.next;
  } while (after);
  const path = `${CACHE}/parking-history-${wallTime(clock.now(), clock.timeZone()).date}.csv`;
  await files.write(
    path,
    new TextEncoder().encode(visitsCsv(visits, await store.read(allVehicles), regional.decimalMark)),
  );
  return path;
}
