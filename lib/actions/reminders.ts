import { and, eq } from "drizzle-orm";

import { timers } from "@/lib/db/schema";
import { activeParkings, type Parking } from "@/lib/db/sessions";
import { clockText } from "@/lib/format";
import { createQueue } from "@/lib/rules/queue";
import { timerStateAt, warningAt } from "@/lib/rules/timers";
import { t } from "@/lib/strings";

import type { Resources } from "./context";

interface Reminder {
  id: string;
  sessionId: string;
  at: number;
  title: string;
  body: string;
}

export const reminderIds = (timerId: string, leadMin: number): string[] =>
  leadMin > 0 ? [`${timerId}:warn`, `${timerId}:end`] : [`${timerId}:end`];

function remindersOf({ session, vehicle, timer }: Parking, zone: string): Reminder[] {
  if (!timer) return [];
  const values = { name: vehicle.name, minutes: timer.leadMin, time: clockText(timer.expiresAt, zone) };
  return reminderIds(timer.id, timer.leadMin).map((id) => {
    const kind = id.endsWith(":warn") ? "warn" : "end";
    const text = { title: t(`reminder.${kind}.title`, values), body: t(`reminder.${kind}.body`, values) };
    return { id, sessionId: session.id, at: kind === "warn" ? warningAt(timer) : timer.expiresAt, ...text };
  });
}

export function createReminderSync({ store, reminders, clock }: Resources): () => Promise<void> {
  async function sync(): Promise<void> {
    const parkings = await store.read(activeParkings);
    const wanted = parkings.flatMap((parking) => remindersOf(parking, clock.timeZone()));
    for (const id of await reminders.list()) {
      if (!wanted.some((reminder) => reminder.id === id)) await reminders.cancel(id);
    }
    // All are handed over again: Android's own list survives a Force stop that its alarms do not, and an alarm
    // becomes exact only when it is set after the permission is given. iOS throws without permission.
    if (wanted.length > 0 && (await reminders.access()) === "granted") {
      for (const { at, title, body, ...about } of wanted) {
        if (at > clock.now()) await reminders.schedule(at, title, body, about);
      }
    }
    for (const { timer } of parkings) {
      const state = timer && timerStateAt(timer, clock.now());
      if (!state || state === timer.state) continue;
      const isUnchanged = and(eq(timers.id, timer.id), eq(timers.state, timer.state));
      await store.write((db) => db.update(timers).set({ state }).where(isUnchanged));
    }
  }
  const enqueue = createQueue();
  return () => enqueue(sync);
}
