import type { Fix } from "./fix-choice";
import { distanceM, type Point } from "./geometry";
import type { Place, PlaceFigures, Session } from "./records";
import { DAY_MS, stayMs } from "./zoned-time";

export const PLACE_ORDERS = ["used", "recent", "nearest", "cheapest"] as const;
export type PlaceOrder = (typeof PLACE_ORDERS)[number];

export const BLANK_PLACE: Omit<Place, "id" | "lat" | "lng" | "createdAt"> = {
  ...{ name: null, note: null, pinned: false, mergedIntoId: null, isPlacedByHand: false, isWork: false },
  ...{ hourlyCents: null, dailyMaxCents: null, rateCurrency: null },
};

export const PLACE_RADIUS_M = 50;
/** "Usual" looks this many visits back, so that it follows a price rise. */
export const RECENT_VISITS = 20;
const HABIT_HALF_LIFE_MS = 14 * DAY_MS;
const FAR_FROM_REUSED_M = 200;

/** The lower median, so that the usual price is one that was really paid. */
const median = (values: number[]): number | null => values.sort((a, b) => a - b)[(values.length - 1) >> 1] ?? null;

function commonest<T>(values: T[]): T | null {
  const count = (value: T): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((a, b) => count(b) - count(a))[0] ?? null;
}

/**
 * The logarithm of a visit count in which each visit halves in weight every two weeks. All places fade alike,
 * so their order holds without being worked out again as time passes.
 */
function habitOf(newestFirst: Session[]): number {
  const latest = newestFirst[0]?.startedAt;
  if (latest === undefined) return 0;
  const weight = newestFirst.reduce((sum, visit) => sum + 2 ** ((visit.startedAt - latest) / HABIT_HALF_LIFE_MS), 0);
  return latest / HABIT_HALF_LIFE_MS + Math.log2(weight);
}

export function placeFiguresOf(newestFirst: Session[], visitCount: number): PlaceFigures {
  const recent = newestFirst.slice(0, RECENT_VISITS);
  const lastPaid = recent.find((visit) => visit.costCents !== null);
  const comparable = recent.filter((visit) => lastPaid && visit.costCurrency === lastPaid.costCurrency);
  return {
    address: commonest(recent.flatMap((visit) => visit.address ?? [])),
    visitCount,
    lastVisitAt: recent[0]?.startedAt ?? null,
    lastVisitZone: recent[0]?.timeZone ?? null,
    // "Other" is also what a hurried save leaves, so it says nothing about the place.
    usualType: commonest(recent.map((visit) => visit.type).filter((type) => type !== "other")),
    usualStayMs: median(recent.map((visit) => stayMs(visit.startedAt, visit.endedAt!))),
    lastCents: lastPaid?.costCents ?? null,
    usualCents: median(comparable.map((visit) => visit.costCents!)),
    currency: lastPaid?.costCurrency ?? null,
    habit: habitOf(recent),
  };
}

export const isFarFromReused = (fix: Fix, spot: Point): boolean =>
  distanceM(fix, spot) > Math.max(FAR_FROM_REUSED_M, fix.accuracyM ?? Infinity);

/** A place outlives its visits only if the user has put something of their own into it. */
export const isKept = (place: Place): boolean => place.pinned || place.name !== null || place.note !== null;
