import { MAX_CENTS, type Price } from "./money";
import type { Place } from "./records";
import { DAY_MS, HOUR_MS, stayMs } from "./zoned-time";

export type Rate = Pick<Place, "hourlyCents" | "dailyMaxCents" | "rateCurrency">;

export const hasRate = (rate: Rate): boolean =>
  rate.rateCurrency !== null && (rate.hourlyCents !== null || rate.dailyMaxCents !== null);

/**
 * What a stay costs at a place's rate, or null if it has none. Each hour begun is charged, and the maximum holds for
 * each 24 hours from arrival, so neither midnight nor a clock change moves it. A maximum alone is a price for the day.
 */
export function estimateOf(rate: Rate | null, startedAt: number, until: number): Price | null {
  if (!rate || !hasRate(rate)) return null;
  const ms = Math.max(1, stayMs(startedAt, until));
  const centsFor = (hours: number): number =>
    hours && Math.min(hours * (rate.hourlyCents ?? Infinity), rate.dailyMaxCents ?? Infinity);
  const cents = Math.floor(ms / DAY_MS) * centsFor(24) + centsFor(Math.ceil((ms % DAY_MS) / HOUR_MS));
  return cents <= MAX_CENTS ? { cents, currency: rate.rateCurrency! } : null;
}
