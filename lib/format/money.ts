import { decimalsOf } from "@/lib/rules/currencies";
import type { Price, Total } from "@/lib/rules/money";
import type { Rate, StayPrice } from "@/lib/rules/rates";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

import { cached } from "./cached";
import { spanText } from "./time";

/** The currency's own decimals, unless they would hide a part of the amount. */
const shownDecimals = (cents: number, currency: string): number => decimalsOf(currency) || (cents % 100 ? 2 : 0);

const prices = cached((digits: number) =>
  cached((currency: string) => {
    const decimals = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    return new Intl.NumberFormat(undefined, { style: "currency", currency, ...decimals });
  }),
);

const moneyText = ({ cents, currency }: Price): string =>
  prices(shownDecimals(cents, currency))(currency).format(cents / 100);
export const priceText = (price: Price): string => (price.cents === 0 ? t("cost.free") : moneyText(price));

export function placePriceText({ currency }: KnownPlace, cents: number | null): string | null {
  return cents === null || currency === null ? null : priceText({ cents, currency });
}

/** "€6.00 for 2 h 40 min". */
export const stayPriceText = (price: StayPrice): string =>
  t("price.forStay", { price: priceText(price), stay: spanText(price.stayMs) });

export function rateText({ hourlyCents, dailyMaxCents, rateCurrency: currency }: Rate): string | null {
  const [hourly, daily] = [hourlyCents, dailyMaxCents].map(
    (cents) => currency && cents !== null && moneyText({ cents, currency }),
  );
  if (hourlyCents === 0 || dailyMaxCents === 0) return t("cost.free");
  if (hourly) return daily ? t("rate.both", { hourly, daily }) : t("rate.hourlyOnly", { hourly });
  return daily ? t("rate.dailyOnly", { daily }) : null;
}

export const spendText = ({ spend }: Total): string =>
  Object.entries(spend)
    .sort()
    .map(([currency, cents]) => moneyText({ cents, currency }))
    .join(" + ");

/** An amount as it stands in the cost field. */
export const amountText = (cents: number | null, decimalMark: string, currency: string | null): string =>
  cents === null ? "" : (cents / 100).toFixed(currency ? shownDecimals(cents, currency) : 2).replace(".", decimalMark);
