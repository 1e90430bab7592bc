import { refuse } from "./refusal";
import { plainDigits } from "./text";
import { MINUTE_MS } from "./zoned-time";

/** Takes "90", "90 min", "1:30", "1h 30" and "1,5 h". */
export function readDuration(typed: string): number {
  const text = plainDigits(typed).toLowerCase().replace(",", ".");
  const [, hours, minutes] = /^(?:(\d+(?:\.\d+)?)\s*(?:h[a-z]*|:))?\s*(?:(\d+)\s*(?:m[a-z]*)?)?$/.exec(text) ?? [];
  if (!hours && !minutes) refuse("timer.notMinutes");
  return Math.round(Number(hours ?? 0) * 60 + Number(minutes ?? 0)) * MINUTE_MS;
}
