import { MINUTE_MS, zoneOffset, type DateRange } from "@/lib/rules/zoned-time";
import { t } from "@/lib/strings";

import { cached } from "./cached";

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
