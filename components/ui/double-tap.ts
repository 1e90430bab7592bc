// A second tap that comes at once, on the same spot, was meant for the same control. It does nothing, whatever has
// come under the finger by then.
import { coverSpot } from "./tap-cover";

export interface Tap {
  x: number;
  y: number;
  /** When the finger lifted, by the system's own clock, since a busy app hears of it late. */
  at: number;
  /** Set by a control that is meant to be tapped again and again, to tell it from others. */
  repeater?: object;
}

const DOUBLE_TAP_MS = 450;
const SAME_SPOT_PT = 30;
let last: (Tap & { heardAt: number }) | null = null;

const isMoment = (ms: number): boolean => ms >= 0 && ms < DOUBLE_TAP_MS;

/** Whether a tap counts. */
export function takeTap(tap: Tap): boolean {
  const isSecond = last && isMoment(tap.at - last.at) && Math.hypot(tap.x - last.x, tap.y - last.y) < SAME_SPOT_PT;
  if (isSecond && !(tap.repeater && tap.repeater === last?.repeater)) return false;
  last = { ...tap, heardAt: performance.now() };
  if (!tap.repeater) coverSpot(tap, SAME_SPOT_PT, DOUBLE_TAP_MS);
  return true;
}

/** For a phone's own map and switch, which do not say where on the screen they were tapped. */
export const followsTap = (): boolean => last !== null && isMoment(performance.now() - last.heardAt);
