import { eq } from "drizzle-orm";

import { timers } from "@/lib/db/schema";
import { requireActiveSession } from "@/lib/db/sessions";
import type { Timer } from "@/lib/rules/records";
import { checkDuration, fittingLead } from "@/lib/rules/timers";
import { MINUTE_MS } from "@/lib/rules/zoned-time";

import type { Context } from "./context";
import { reminderIds } from "./reminders";

export async function setTimer(
  context: Context,
  sessionId: string,
  expiresAt: number,
  wantedLeadMin: number,
): Promise<void> {
  const { store, reminders, clock } = context;
  const leadMin = fittingLead(wantedLeadMin, checkDuration(expiresAt - clock.now()));
  // A new id, so that the old timer's reminders go, also those already shown.
  const id = context.newId();
  await store.write(async (db) => {
    await requireActiveSession(db, sessionId);
    await db.delete(timers).where(eq(timers.sessionId, sessionId));
    const notificationIds = reminderIds(id, leadMin);
    await db.insert(timers).values({ id, sessionId, expiresAt, leadMin, notificationIds, state: "scheduled" });
  });
  if ((await reminders.access()) !== "granted") await reminders.request();
  await context.syncReminders();
}

/** Adds to the time that is left, or counts from now once it has run out. */
export function extendTimer(context: Context, timer: Timer, minutes: number, wantedLeadMin: number): Promise<void> {
  const expiresAt = Math.max(timer.expiresAt, context.clock.now()) + minutes * MINUTE_MS;
  return setTimer(context, timer.sessionId, expiresAt, wantedLeadMin);
}

export async function cancelTimer(context: Context, sessionId: string): Promise<void> {
  await context.store.write((db) =>
    db.update(timers).set({ state: "cancelled" }).where(eq(timers.sessionId, sessionId)),
  );
  await context.syncReminders();
}
