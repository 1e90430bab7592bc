import { onCircle } from "./geometry";

const ARRIVED_M = 15;
const DEPARTED_M = 20;
const WALKING_M_PER_MINUTE = 80;
const WINDS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export const arrowDeg = (bearing: number, heading: number): number => onCircle(bearing - heading);

/** Arrival clears further out than it begins, so that GPS noise cannot make it flicker. */
export const hasArrived = (metres: number, hadArrived: boolean): boolean =>
  metres <= (hadArrived ? DEPARTED_M : ARRIVED_M);

export const windOf = (bearing: number): (typeof WINDS)[number] => WINDS[Math.round(bearing / 45) % 8]!;

export const clockHourOf = (arrow: number): number => Math.round(arrow / 30) % 12 || 12;

export const walkingMs = (metres: number): number => Math.max(1, Math.round(metres / WALKING_M_PER_MINUTE)) * 60_000;

/** Names the rougher end of the line, when its error is larger than the distance. */
export function roughEnd(
  metres: number,
  fixAccuracyM: number | null,
  pinAccuracyM: number | null,
): { end: "fix" | "pin"; accuracyM: number } | null {
  const accuracyM = Math.max(fixAccuracyM ?? 0, pinAccuracyM ?? 0);
  return accuracyM > metres ? { end: accuracyM === fixAccuracyM ? "fix" : "pin", accuracyM } : null;
}
