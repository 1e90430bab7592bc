import { refuse } from "./refusal";
import { plainDigits } from "./text";

export interface Price {
  cents: number;
  currency: string;
}

export const MAX_CENTS = 9_999_999_999;

// Thousands marks count only where they cannot be a decimal mark: "1,234.50", "1.234,50", "1,234,567", "1 234".
const GROUPED = /^\d{1,3}(?:([ '’])\d{3}(?:\1\d{3})*|([.,])\d{3}(?:(?:\2\d{3})+|(?=(?!\2)[.,])))(?!\d)/;

/** A typed amount in whole hundredths. Blank is unknown, and 0 is free. */
export function readCents(typed: string): number | null {
  const text = plainDigits(typed).replace(GROUPED, (grouped) => grouped.replace(/\D/g, ""));
  if (!text) return null;
  if (/^[-−]/.test(text)) refuse("cost.negative");
  const [, whole = "", fraction = ""] = /^(\d*)(?:[.,](\d*))?$/.exec(text) ?? [];
  if (!whole && !fraction) refuse("cost.notNumber");
  if (fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole))
    refuse("cost.ambiguous", { text, plain: whole + fraction });
  if (fraction.length > 2) refuse("cost.decimals");
  const cents = Number(whole) * 100 + Number(fraction.padEnd(2, "0"));
  return cents <= MAX_CENTS ? cents : refuse("cost.tooLarge");
}

export function readCurrency(typed: string): string {
  const code = typed.trim().toUpperCase();
  return /^[A-Z]{3}$/.test(code) ? code : refuse("cost.currency");
}

export function priceOf(visit: { costCents: number | null; costCurrency: string | null }): Price | null {
  const { costCents: cents, costCurrency: currency } = visit;
  return cents === null || currency === null ? null : { cents, currency };
}

export interface Total {
  visits: number;
  withoutCost: number;
  /** Hundredths by currency. Currencies are never added together. */
  spend: Record<string, number>;
}

export const emptyTotal = (): Total => ({ visits: 0, withoutCost: 0, spend: {} });

export function addToTotal(total: Total, visits: number, price: Price | null): void {
  total.visits += visits;
  if (price) total.spend[price.currency] = (total.spend[price.currency] ?? 0) + price.cents;
  else total.withoutCost += visits;
}
