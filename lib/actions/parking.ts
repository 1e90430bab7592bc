import { and, eq } from "drizzle-orm";

import { sessionRow } from "@/lib/db/derived";
import { insertPlace, placeOfSession, refreshPlaces } from "@/lib/db/places";
import { sessions, timers } from "@/lib/db/schema";
import { activeSessionOf, canResume, requireActiveSession, requireSession, updateSession } from "@/lib/db/sessions";
import { writeSettings } from "@/lib/db/settings";
import type { Db } from "@/lib/db/store";
import { allVehicles, inUse } from "@/lib/db/vehicles";
import { isRoughSpot, type Fix } from "@/lib/rules/fix-choice";
import type { Point } from "@/lib/rules/geometry";
import { sessionRecord, type Session } from "@/lib/rules/records";
import { refuse } from "@/lib/rules/refusal";

import type { Context, Undoable } from "./context";
import { deletePhotoFiles, removeSessions } from "./removal";

export type Spot = Pick<Session, "lat" | "lng" | "accuracyM" | "source">;
export type Carried = Partial<Pick<Session, "placeId" | "address" | "type" | "note" | "noteFrom">>;
export type Details = Partial<Pick<Session, "type" | "costCents" | "costCurrency" | "note" | "noteFrom">>;

export interface ParkRequest {
  vehicleId: string;
  /** The parking that the user agreed to end, or null if they saw none. */
  replacing: string | null;
}

export interface Parked {
  session: Session;
  /** Present when an earlier parking was ended for this one. */
  replacement: Undoable | null;
}

export const spotOfFix = ({ lat, lng, accuracyM }: Fix): Spot => ({ lat, lng, accuracyM, source: "gps" });
export const spotByHand = ({ lat, lng }: Point): Spot => ({ lat, lng, accuracyM: null, source: "manual" });

async function close(context: Context, db: Db, session: Session): Promise<void> {
  const now = context.clock.now();
  const known = await placeOfSession(db, session);
  const placeId = known?.id ?? (isRoughSpot(session) ? null : await insertPlace(db, context.newId(), session, now));
  // The clock may have been set back since the car was parked.
  await updateSession(db, { ...session, placeId, status: "ended", endedAt: Math.max(now, session.startedAt) });
  // A timer that the user had cancelled goes now, so that reopening revives only one that was running.
  await db.delete(timers).where(and(eq(timers.sessionId, session.id), eq(timers.state, "cancelled")));
  await db.update(timers).set({ state: "cancelled" }).where(eq(timers.sessionId, session.id));
  await refreshPlaces(db, [placeId]);
}

async function reopen(db: Db, id: string): Promise<void> {
  const session = await requireSession(db, id);
  if (!(await canResume(db, session))) refuse("error.cannotResume");
  await updateSession(db, { ...session, status: "active", endedAt: null });
  await db.update(timers).set({ state: "scheduled" }).where(eq(timers.sessionId, id));
  await refreshPlaces(db, [session.placeId]);
  // Home shows the chosen vehicle's parking, and this is the one that the user now looks for.
  await writeSettings(db, { chosenVehicleId: session.vehicleId });
}

export async function startParking(context: Context, request: ParkRequest, spot: Spot & Carried): Promise<Parked> {
  const { store, clock } = context;
  const session = sessionRecord.parse({
    ...{ placeId: null, address: null, type: "other", note: null, noteFrom: null },
    ...spot,
    ...{ id: context.newId(), vehicleId: request.vehicleId, addressPending: !spot.address },
    ...{ costCents: null, costCurrency: null },
    ...{ status: "active", startedAt: clock.now(), endedAt: null, timeZone: clock.timeZone() },
  });
  const old = await store.write(async (db) => {
    if (!inUse(await allVehicles(db)).some(({ id }) => id === request.vehicleId)) refuse("error.vehicleGone");
    const active = await activeSessionOf(db, request.vehicleId);
    if (active && active.id !== request.replacing) refuse("error.alreadyParked");
    if (active) await close(context, db, active);
    await db.insert(sessions).values(sessionRow(session));
    return active;
  });
  if (session.addressPending) void context.addresses.lookUp(session);
  if (!old) return { session, replacement: null };

  await context.syncReminders();
  async function undo(): Promise<void> {
    const removed = await store.write(async (db) => {
      await requireActiveSession(db, session.id);
      const rows = await removeSessions(db, eq(sessions.id, session.id));
      await reopen(db, old!.id);
      return rows;
    });
    await context.syncReminders();
    await deletePhotoFiles(context, removed.photos);
  }
  return { session, replacement: { undo } };
}

export async function endParking(context: Context, id: string): Promise<Undoable> {
  await context.store.write(async (db) => close(context, db, await requireActiveSession(db, id)));
  await context.syncReminders();
  return { undo: () => resumeParking(context, id) };
}

export async function resumeParking(context: Context, id: string): Promise<void> {
  await context.store.write((db) => reopen(db, id));
  await context.syncReminders();
}

/** The old address and place described the old position, so they go. */
export async function movePin(context: Context, id: string, spot: Spot): Promise<void> {
  await context.store.write(async (db) => {
    const session = await requireActiveSession(db, id);
    await updateSession(db, { ...session, ...spot, placeId: null, address: null, addressPending: true });
    await refreshPlaces(db, [session.placeId]);
  });
  void context.addresses.lookUp({ ...spot, id });
}

/** A reused note loses its date once the user edits it. */
function withDetails(session: Session, details: Details): Session {
  const isNoteEdited = details.note !== undefined && details.note !== session.note;
  return sessionRecord.parse({ ...session, ...(isNoteEdited && { noteFrom: null }), ...details });
}

export async function saveDetails({ store }: Context, id: string, details: Details): Promise<void> {
  await store.write(async (db) => {
    const session = await requireSession(db, id);
    await updateSession(db, withDetails(session, details));
    if (session.status === "ended") await refreshPlaces(db, [session.placeId]);
  });
}
