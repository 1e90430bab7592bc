import { readCents, readCurrency } from "./money";
import { MAX_LENGTH, MAX_PHOTOS, type Session } from "./records";
import { refuse } from "./refusal";
import { readText } from "./text";
import { instantsAt, wallTime, type WallTime } from "./zoned-time";

export const readNote = (typed: string): string | null => readText(typed, MAX_LENGTH.note);
export const readName = (typed: string): string | null => readText(typed, MAX_LENGTH.name);
export const readAreaName = (typed: string): string => readName(typed) ?? refuse("field.nameNeeded");

export const readVehicleName = (typed: string): string =>
  readText(typed, MAX_LENGTH.vehicleName) ?? refuse("field.nameNeeded");

export const readPlate = (typed: string): string | null =>
  readText(typed.replace(/\s+/g, " ").toUpperCase(), MAX_LENGTH.plate);

export function readCost(amount: string, currency: string): Pick<Session, "costCents" | "costCurrency"> {
  const costCents = readCents(amount);
  return { costCents, costCurrency: costCents === null ? null : readCurrency(currency) };
}

/** An untouched wall time keeps its stored instant, with its seconds and its side of a clock change. */
export function readInstant(typed: WallTime, stored: number, zone: string): number {
  const shown = wallTime(stored, zone);
  if (shown.date === typed.date && shown.time === typed.time) return stored;
  return instantsAt(typed, zone)[0] ?? refuse("visit.timeNeeded");
}

export function checkStay(startedAt: number, endedAt: number, now: number): { startedAt: number; endedAt: number } {
  if (startedAt < 0) refuse("visit.timeNeeded");
  if (endedAt < startedAt) refuse("visit.endsBeforeStart");
  if (endedAt > now) refuse("visit.endsInFuture");
  return { startedAt, endedAt };
}

export function checkRoomForPhoto(count: number): void {
  if (count >= MAX_PHOTOS) refuse("photo.limit", { max: MAX_PHOTOS });
}
