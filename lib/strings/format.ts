import type { Point } from "@/lib/rules/geometry";
import type { Price, Total } from "@/lib/rules/money";
import type { KnownPlace, Region, Units } from "@/lib/rules/records";
import { MINUTE_MS, zoneOffset, type DateRange } from "@/lib/rules/zoned-time";

import { t } from ".";

export const METRES_PER_UNIT = { metric: { small: 1, large: 1000 }, imperial: { small: 0.3048, large: 1609.344 } };

/** Building an Intl formatter costs far more than using one. */
function cached<K, V>(build: (key: K) => V): (key: K) => V {
  const built = new Map<K, V>();
  return (key) => built.get(key) ?? built.set(key, build(key)).get(key)!;
}

const DATE_STYLES = {
  clock: { hour: "numeric", minute: "2-digit" },
  day: { weekday: "short", day: "numeric", month: "short" },
  date: { day: "numeric", month: "short", year: "numeric" },
  shortMonth: { month: "short", year: "numeric" },
  month: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

let hourCycle: "h23" | "h12" | undefined;
/** Call it before any time is shown. */
export function followClockSwitch(uses24HourClock: boolean | undefined): void {
  hourCycle = uses24HourClock === undefined ? undefined : uses24HourClock ? "h23" : "h12";
}

const dates = cached(
  (style: DateStyle) => new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], hourCycle, timeZone: "UTC" }),
);
const decimals = cached((digits: number) => new Intl.NumberFormat(undefined, { maximumFractionDigits: digits }));
const twoDecimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const prices = cached(
  (currency: string) => new Intl.NumberFormat(undefined, { style: "currency", currency, ...twoDecimals }),
);

const inZone =
  (style: DateStyle) =>
  (at: number, zone: string): string =>
    dates(style).format(at + zoneOffset(at, zone));
export const clockText = inZone("clock");
export const dayText = inZone("day");
export const dateText = inZone("date");
export const momentText = (at: number, zone: string): string => `${dateText(at, zone)}, ${clockText(at, zone)}`;
export const monthText = (month: string): string => dates("month").format(Date.parse(`${month}-01`));
export const shortMonthText = (month: string): string => dates("shortMonth").format(Date.parse(`${month}-01`));
export const calendarText = (date: string): string => dates("date").format(Date.parse(date));
export const zoneText = (zone: string): string => t("time.zone", { city: zone.split("/").at(-1)!.replace(/_/g, " ") });

export function rangeText({ from, to }: DateRange): string {
  if (from && to) return `${calendarText(from)} – ${calendarText(to)}`;
  return from ? t("dates.since", { date: calendarText(from) }) : t("dates.until", { date: calendarText(to) });
}

export function spanText(ms: number): string {
  const all = Math.max(0, Math.floor(ms / MINUTE_MS));
  const [days, hours, minutes] = [Math.floor(all / 1440), Math.floor(all / 60) % 24, all % 60];
  if (days > 0) return t(hours ? "span.daysHours" : "span.days", { days, hours });
  if (hours > 0) return t(minutes ? "span.hoursMinutes" : "span.hours", { hours, minutes });
  return t("span.minutes", { minutes });
}

export function countdownText(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  const two = (value: number): string => String(value).padStart(2, "0");
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${two(minutes)}` : minutes}:${two(seconds % 60)}`;
}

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
export const coordinatesText = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
export const whereText = (spot: Point & { address: string | null }): string => spot.address ?? coordinatesText(spot);
export const placeText = (place: KnownPlace): string => place.name ?? whereText(place);
export const dotted = (...parts: (string | null | false | undefined)[]): string => parts.filter(Boolean).join(" · ");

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

export const storageText = (regions: Region[]): string =>
  sizeText(regions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
