import { and, eq } from "drizzle-orm";

import { visitPage, type Visit, type VisitFilter, type VisitKey } from "@/lib/db/history";
import { insertPlace, refreshPlaces, requirePlace } from "@/lib/db/places";
import { sessions } from "@/lib/db/schema";
import { isEnded, requireSession, updateSession } from "@/lib/db/sessions";
import { allVehicles } from "@/lib/db/vehicles";
import { CACHE } from "@/lib/device/files.types";
import { checkStay } from "@/lib/rules/forms";
import { refuse } from "@/lib/rules/refusal";
import { destinationOf } from "@/lib/rules/spots";
import { visitsCsv } from "@/lib/rules/visits-csv";
import { wallTime } from "@/lib/rules/zoned-time";

import type { Context } from "./context";
import { removeSessions, undoableRemoval } from "./removal";
import type { Undoable } from "./undoable";

const EXPORT_PAGE_SIZE = 1000;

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
    if (to === "new")
      placeId = await insertPlace(
        db,
        context.newId(),
        destinationOf(visit) ?? refuse("error.noPosition"),
        context.clock.now(),
      );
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
