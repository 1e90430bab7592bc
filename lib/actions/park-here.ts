import { findSession, updateSession } from "@/lib/db/sessions";
import { beginChoice, considerFix, isGoodFix, SAVE_WINDOW_MS, type Fix } from "@/lib/rules/fix-choice";
import { distanceM, type Point } from "@/lib/rules/geometry";

import type { Context } from "./context";
import { spotOfFix, startParking, type Parked, type ParkRequest } from "./parking";

export type ParkOutcome = ({ kind: "saved" } & Parked) | { kind: "noAccess" | "noFix" | "cancelled" };

export interface ParkAttempt {
  outcome: Promise<ParkOutcome>;
  /** Stops waiting, and saves the best fix so far. */
  saveNow(): void;
  cancel(): void;
}

/** Within this of where it was looked up, a settling pin keeps its address. */
const SAME_ADDRESS_M = 10;

/** Moves a saved pin to each better fix, unless the user has moved it or ended the parking. */
function pinImprover(context: Context, id: string, first: Point): (fix: Fix) => Promise<void> {
  let [pin, lookedUpAt] = [first, first];
  return async (fix) => {
    const isElsewhere = await context.store.write(async (db) => {
      const session = await findSession(db, id);
      if (session?.status !== "active" || session.source !== "gps" || distanceM(session, pin) > 0) return false;
      const hasMoved = distanceM(lookedUpAt, fix) > SAME_ADDRESS_M;
      await updateSession(db, {
        ...session,
        ...spotOfFix(fix),
        ...(hasMoved && { address: null, addressPending: true }),
      });
      [pin, lookedUpAt] = [fix, hasMoved ? fix : lookedUpAt];
      return hasMoved;
    });
    if (isElsewhere) void context.addresses.lookUp({ ...fix, id });
  };
}

/** Saves at the first good fix, and lets the pin settle for the rest of the window. */
export function parkHere(context: Context, request: ParkRequest, onWaiting: (best: Fix | null) => void): ParkAttempt {
  const { locator, clock } = context;
  let isCancelled = false;
  let saved: Promise<(fix: Fix) => Promise<void>> | null = null;
  let closeWindow = (): void => undefined;

  const watchFixes = (): Promise<ParkOutcome> =>
    new Promise((resolve, reject) => {
      let choice = beginChoice(clock.now());

      function save(fix: Fix): void {
        const parking = startParking(context, request, spotOfFix(fix));
        parking.then((parked) => resolve({ kind: "saved", ...parked }), reject);
        saved = parking.then(
          ({ session }) => pinImprover(context, session.id, fix),
          () => async () => undefined,
        );
      }

      function consider(fix: Fix | null): void {
        const before = choice.best;
        if (fix) choice = considerFix(choice, fix);
        const { best } = choice;
        // A pin that fails to improve is still a saved pin.
        if (saved && best !== before) void saved.then((improve) => improve(best!)).catch(() => undefined);
        else if (!saved && best && isGoodFix(best)) save(best);
        else if (!saved) onWaiting(best);
      }

      const release = locator.hold();
      const timer = setTimeout(() => closeWindow(), SAVE_WINDOW_MS);
      const unsubscribe = locator.state.subscribe((now, before) => {
        // A pocketed phone gets no more fixes, so what it has is saved while the app still runs.
        if (!now.isForeground && before.isForeground) closeWindow();
        else if (now.fix !== before.fix) consider(now.fix);
      });
      closeWindow = () => {
        closeWindow = () => undefined;
        clearTimeout(timer);
        unsubscribe();
        release();
        if (saved) return;
        if (choice.best && !isCancelled) save(choice.best);
        else resolve({ kind: isCancelled ? "cancelled" : "noFix" });
      };
      consider(locator.state.getState().fix);
    });

  async function run(): Promise<ParkOutcome> {
    if (locator.state.getState().access !== "granted" && (await locator.request()) !== "granted") {
      return { kind: "noAccess" };
    }
    return isCancelled ? { kind: "cancelled" } : watchFixes();
  }

  return {
    outcome: run(),
    saveNow: () => closeWindow(),
    cancel() {
      isCancelled = true;
      if (!saved) closeWindow();
    },
  };
}
