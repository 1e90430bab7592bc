import currencyByCountry from "country-to-currency";
import { getCalendars, getLocales } from "expo-localization";

import type { Clock, RegionalDefaults } from "./types";

const IMPERIAL_COUNTRIES = ["US", "GB", "LR", "MM"];

export const clock: Clock = {
  now: () => Date.now(),
  timeZone: () => getCalendars()[0].timeZone ?? "UTC",
};

/** A browser gives only the country, and a phone may leave any of these out. */
export function regionalDefaults(): RegionalDefaults {
  const [{ regionCode, measurementSystem, currencyCode, decimalSeparator }] = getLocales();
  const isImperial = measurementSystem ? measurementSystem !== "metric" : IMPERIAL_COUNTRIES.includes(regionCode ?? "");
  return {
    units: isImperial ? "imperial" : "metric",
    currency: currencyCode ?? (currencyByCountry as Record<string, string>)[regionCode ?? ""] ?? "USD",
    uses24HourClock: getCalendars()[0].uses24hourClock ?? undefined,
    usesYards: measurementSystem === "uk" || (regionCode === "GB" && measurementSystem !== "us"),
    decimalMark: decimalSeparator === "," ? "," : ".",
  };
}
