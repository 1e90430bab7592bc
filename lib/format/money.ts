import type { Price, Total } from "@/lib/rules/money";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

import { cached } from "./cached";

const twoDecimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const prices = cached(
  (currency: string) => new Intl.NumberFormat(undefined, { style: "currency", currency, ...twoDecimals }),
);

const moneyText = ({ cents, currency }: Price): string => prices(currency).format(cents / 100);
export const priceText = (price: Price): string => (price.cents === 0 ? t("cost.free") : moneyText(price));

export function placePriceText({ currency }: KnownPlace, cents: number | null): string | null {
  return cents === null || currency === null ? null : priceText({ cents, currency });
}

export const spendText = ({ spend }: Total): string =>
  Object.entries(spend)
    .sort()
    .map(([currency, cents]) => moneyText({ cents, currency }))
    .join(" + ");

/** An amount as it stands in the cost field. */
export const amountText = (cents: number | null, decimalMark: string): string =>
  cents === null ? "" : (cents / 100).toFixed(2).replace(".", decimalMark);
