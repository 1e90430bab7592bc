import { distanceM, type Point } from "./geometry";

export interface Fix extends Point {
  at: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export const SAVE_WINDOW_MS = 15_000;
const GOOD_ACCURACY_M = 50;
const MAX_CACHED_AGE_MS = 2_000;

// A standing phone reports up to about 0.3 m/s, and nobody walks faster than 3.
const SLOWEST_WALK_MPS = 0.5;
const FASTEST_WALK_MPS = 3;
const WALKED_OFF_M = 2.5;
// Android reports an unknown speed as 0, so a steady drift counts too, though a settling fix also drifts a little.
const DRIFTED_OFF_M = 6;

/** Phones report 0, a negative number or nothing when they do not know. */
export const knownAccuracy = (raw: number | null): number | null => (raw !== null && raw > 0 ? raw : null);
export const knownSpeed = (raw: number | null): number | null => (raw !== null && raw >= 0 ? raw : null);

const errorOf = (fix: Pick<Fix, "accuracyM">): number => fix.accuracyM ?? Infinity;
export const isGoodFix = (fix: Pick<Fix, "accuracyM">): boolean => errorOf(fix) <= GOOD_ACCURACY_M;

/** A pin that the user placed is exact. One from a poor or unrated fix is not. */
export const isRoughSpot = (spot: { source: string; accuracyM: number | null }): boolean =>
  spot.source === "gps" && !isGoodFix(spot);

export interface FixChoice {
  tappedAt: number;
  /** The best fix so far. It is saved at once if it is good, and otherwise when the window ends. */
  best: Fix | null;
  previous: Fix | null;
  wasFast: boolean;
  walkedM: number;
  driftedM: number;
  /** The phone has left the car, so no later fix says where the car is. */
  hasLeft: boolean;
}

export function beginChoice(tappedAt: number): FixChoice {
  return { tappedAt, best: null, previous: null, wasFast: false, walkedM: 0, driftedM: 0, hasLeft: false };
}

export function considerFix(choice: FixChoice, fix: Fix): FixChoice {
  const { best, previous, tappedAt } = choice;
  const isInWindow = fix.at >= tappedAt - MAX_CACHED_AGE_MS && fix.at <= tappedAt + SAVE_WINDOW_MS;
  if (!isInWindow || choice.hasLeft) return choice;
  if (!best || !previous || !isGoodFix(best)) {
    return { ...choice, previous: fix, best: best && errorOf(best) <= errorOf(fix) ? best : fix };
  }
  if (fix.at <= previous.at) return choice;

  const seconds = (fix.at - previous.at) / 1000;
  const stepM = distanceM(previous, fix);
  const speed = fix.speedMps ?? stepM / seconds;
  const isFast = speed > FASTEST_WALK_MPS;
  const walkedM = choice.walkedM + (isWalking(speed) ? speed * seconds : 0);
  const driftedM = choice.driftedM + (isWalking(stepM / seconds) ? stepM : 0);
  // One leap is the receiver correcting itself. Two in a row are a moving vehicle.
  const hasLeft = walkedM > WALKED_OFF_M || driftedM > DRIFTED_OFF_M || (isFast && choice.wasFast);

  const isStanding = speed < SLOWEST_WALK_MPS || (isFast && fix.speedMps === null);
  const couldBeSameSpot = distanceM(best, fix) <= 2 * (errorOf(best) + errorOf(fix));
  const improves = !hasLeft && isStanding && couldBeSameSpot && errorOf(fix) < errorOf(best);
  return { tappedAt, best: improves ? fix : best, previous: fix, wasFast: isFast, walkedM, driftedM, hasLeft };
}

const isWalking = (speedMps: number): boolean => speedMps >= SLOWEST_WALK_MPS && speedMps <= FASTEST_WALK_MPS;
