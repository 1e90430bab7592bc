import { sql } from "drizzle-orm";

import { refreshPlaces } from "@/lib/db/places";
import { sessions } from "@/lib/db/schema";
import { findSession, sessionsWhere, updateSession } from "@/lib/db/sessions";
import { MAX_ADDRESS_LENGTH } from "@/lib/rules/address";
import type { Point } from "@/lib/rules/geometry";
import { createQueue } from "@/lib/rules/queue";

import type { Resources } from "./context";

/** Address lookups. They run behind the save, and a failure only leaves the coordinates showing. */
export interface Addresses {
  /** The first try for a new or moved pin. Any earlier lookup for it is dropped. */
  lookUp(session: Point & { id: string }): Promise<void>;
  /** The one retry, for every parking that still has it. */
  retryPending(): Promise<void>;
}

const GIVE_UP_MS = 8000;

export function createAddresses({ store, geocoder, network }: Resources): Addresses {
  const running = new Map<string, object>();
  const retries = createQueue();

  function ask({ lat, lng }: Point): Promise<string | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), GIVE_UP_MS);
      void geocoder
        .lookup(lat, lng)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  }

  async function attempt(pin: Point & { id: string }, isLastTry: boolean): Promise<void> {
    const ticket = {};
    running.set(pin.id, ticket);
    if (!(await network.isOnline()) || !(await geocoder.isReady())) return;
    const address = (await ask(pin))?.trim().slice(0, MAX_ADDRESS_LENGTH) || null;
    if (!address && !isLastTry) return;
    await store.write(async (db) => {
      const session = await findSession(db, pin.id);
      if (!session?.addressPending || running.get(pin.id) !== ticket) return;
      running.delete(pin.id);
      await updateSession(db, { ...session, address, addressPending: false });
      await refreshPlaces(db, [session.placeId]);
    });
  }

  async function retryPending(): Promise<void> {
    if (!(await network.isOnline()) || !(await geocoder.isReady())) return;
    const pending = await store.read((db) => sessionsWhere(db, sql`${sessions.addressPending} = 1`));
    for (const { id } of pending.sort((a, b) => b.startedAt - a.startedAt)) {
      // Read again, since the pin can move while an earlier lookup runs.
      const session = await store.read((db) => findSession(db, id));
      if (session?.addressPending) await attempt(session, true);
    }
  }

  return {
    lookUp: (session) => attempt(session, false).catch(() => undefined),
    retryPending: () => retries(retryPending).catch(() => undefined),
  };
}
