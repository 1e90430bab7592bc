import type { Region, Units } from "@/lib/rules/records";
import { t } from "@/lib/strings";

import { cached } from "./cached";

export const METRES_PER_UNIT = { metric: { small: 1, large: 1000 }, imperial: { small: 0.3048, large: 1609.344 } };

const decimals = cached((digits: number) => new Intl.NumberFormat(undefined, { maximumFractionDigits: digits }));

// The unit is added by hand, because Intl's unit style converts between units on iOS.
export function distanceText(metres: number, units: Units, form: "short" | "spoken" = "short"): string {
  const isMetric = units === "metric";
  const small = Math.round(metres / METRES_PER_UNIT[units].small);
  if (small < 1000) return t(`${form}.${isMetric ? "m" : "ft"}`, { count: small });
  const large = metres / METRES_PER_UNIT[units].large;
  const amount = decimals(large < 100 ? 1 : 0).format(large);
  return t(`${form}.${isMetric ? "km" : "mi"}`, { count: amount === "1" ? 1 : amount });
}

export function sizeText(bytes: number): string {
  if (bytes < 1e6) return t("size.kb", { amount: Math.ceil(bytes / 1e3) });
  const isLarge = bytes >= 1e9;
  return t(isLarge ? "size.gb" : "size.mb", { amount: decimals(1).format(bytes / (isLarge ? 1e9 : 1e6)) });
}

export const countText = (count: number): string => decimals(0).format(count);

export const storageText = (regions: Region[]): string =>
  sizeText(regions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
