import { and, asc, between, count, desc, eq, gt, gte, isNotNull, isNull, lte, or, sql, type SQL } from "drizzle-orm";

import { boundsAround, distanceM, nearestFirst, RADIANS, type Bounds, type Point } from "@/lib/rules/geometry";
import {
  BLANK_PLACE,
  isKept,
  PLACE_RADIUS_M,
  placeFiguresOf,
  RECENT_VISITS,
  type PlaceOrder,
} from "@/lib/rules/places";
import type { KnownPlace, Session } from "@/lib/rules/records";
import { refuse } from "@/lib/rules/refusal";
import { anchorOf } from "@/lib/rules/spots";
import { searchWords } from "@/lib/rules/text";

import { placeRow } from "./derived";
import { places, sessions } from "./schema";
import { isEnded, newestFirst } from "./sessions";
import type { Db } from "./store";
import { validated } from "./validation";

export interface PlaceQuery {
  order: PlaceOrder;
  limit: number;
  search?: string;
  within?: Bounds | null;
  /** What "nearest" is near to. */
  origin?: Point | null;
  /** Prices compare only within a currency, and this one is listed first. */
  currency?: string;
}

const SUGGESTIONS = 3;
const isListed = and(
  isNull(places.mergedIntoId),
  or(gt(places.visitCount, 0), places.pinned, isNotNull(places.name), isNotNull(places.note)),
);

function isWithin({ n, s, e, w }: Bounds): SQL | undefined {
  return and(between(places.lat, s, n), (w <= e ? and : or)(gte(places.lng, w), lte(places.lng, e)));
}

/** A flat approximation that SQLite can sort by. The rows that it picks are then ordered exactly. */
function flatDistanceFrom({ lat, lng }: Point): SQL {
  const across = sql`min(abs(${places.lng} - ${lng}), 360 - abs(${places.lng} - ${lng})) * ${Math.cos(lat * RADIANS)}`;
  return sql`(${places.lat} - ${lat}) * (${places.lat} - ${lat}) + ${across} * ${across}`;
}

function orderOf({ order, origin, currency = "" }: PlaceQuery): SQL[] {
  if (order === "nearest" && origin) return [flatDistanceFrom(origin)];
  if (order === "recent") return [desc(places.lastVisitAt)];
  const mostUsed = [desc(places.pinned), desc(places.visitCount), desc(places.lastVisitAt)];
  if (order !== "cheapest") return mostUsed;
  const group = sql`case when ${places.usualCents} is null then 2
    when ${places.usualCents} = 0 or ${places.currency} = ${currency} then 0 else 1 end`;
  const foreign = sql`case when ${places.usualCents} > 0 then ${places.currency} end`;
  return [group, foreign, asc(places.usualCents), ...mostUsed];
}

export async function listPlaces(db: Db, query: PlaceQuery): Promise<KnownPlace[]> {
  const words = searchWords(query.search ?? "").map(
    (word) => sql`(instr(${places.search}, ${word}) or instr(${places.addressSearch}, ${word}))`,
  );
  const rows = await db
    .select()
    .from(places)
    .where(and(isListed, query.within ? isWithin(query.within) : undefined, ...words))
    .orderBy(...orderOf(query))
    .limit(query.limit);
  const found = await validated(db, "places", rows);
  return query.order === "nearest" && query.origin ? nearestFirst(found, query.origin) : found;
}

/** Places to reuse: the nearest, or with no position the pinned and the recently frequent. */
export async function suggestPlaces(db: Db, origin: Point | null): Promise<KnownPlace[]> {
  if (origin) return listPlaces(db, { order: "nearest", origin, limit: SUGGESTIONS });
  const byHabit = db.select().from(places).where(isListed).orderBy(desc(places.pinned), desc(places.habit));
  return validated(db, "places", await byHabit.limit(SUGGESTIONS));
}

/** Follows a merge to the place that it made. */
export async function findPlace(db: Db, id: string): Promise<KnownPlace | null> {
  const [place] = await validated(db, "places", await db.select().from(places).where(eq(places.id, id)));
  return place?.mergedIntoId ? findPlace(db, place.mergedIntoId) : (place ?? null);
}

export const requirePlace = async (db: Db, id: string): Promise<KnownPlace> =>
  (await findPlace(db, id)) ?? refuse("error.placeGone");

/** The place that a parking belongs to: its own, or the one with the nearest anchor in reach. */
export async function placeOfSession(db: Db, session: Session): Promise<KnownPlace | null> {
  if (session.placeId) return findPlace(db, session.placeId);
  const point = anchorOf(session);
  if (!point) return null;
  const nearby = await db
    .select()
    .from(places)
    .where(isWithin(boundsAround(point, PLACE_RADIUS_M)));
  const [anchor] = nearestFirst(await validated(db, "places", nearby), point);
  if (!anchor || distanceM(anchor, point) > PLACE_RADIUS_M) return null;
  return anchor.mergedIntoId ? findPlace(db, anchor.mergedIntoId) : anchor;
}

export async function insertPlace(db: Db, id: string, { lat, lng }: Point, createdAt: number): Promise<string> {
  const blank = { ...BLANK_PLACE, id, lat, lng, createdAt };
  await db.insert(places).values(placeRow({ ...blank, ...placeFiguresOf([], 0) }));
  return id;
}

export async function updatePlace(db: Db, place: KnownPlace): Promise<void> {
  const { id, ...columns } = placeRow(place);
  await db.update(places).set(columns).where(eq(places.id, id));
}

export async function recentVisitsAt(db: Db, placeId: string): Promise<Session[]> {
  const visits = db
    .select()
    .from(sessions)
    .where(and(eq(sessions.placeId, placeId), isEnded));
  return validated(db, "sessions", await visits.orderBy(...newestFirst).limit(RECENT_VISITS));
}

/** Brings places up to date with their visits, and removes those that nothing keeps. Call it after any such change. */
export async function refreshPlaces(db: Db, ids: (string | null)[]): Promise<void> {
  for (const id of new Set(ids)) {
    const place = id && (await findPlace(db, id));
    if (!place) continue;
    const recent = await recentVisitsAt(db, place.id);
    const [counts] = await db
      .select({ all: count(), visits: count(sql`case when ${isEnded} then 1 end`) })
      .from(sessions)
      .where(eq(sessions.placeId, place.id));
    if (counts!.all === 0 && !isKept(place)) await db.delete(places).where(eq(places.id, place.id));
    else await updatePlace(db, { ...place, ...placeFiguresOf(recent, counts!.visits) });
  }
}
