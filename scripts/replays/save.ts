import { beginChoice, considerFix, isGoodFix, knownAccuracy, knownSpeed, SAVE_WINDOW_MS } from "@/lib/rules/fix-choice";

import type { Row } from "./row";

export function save(rows: Row[]): { lat: number; lng: number; savedAtMs: number } | null {
  let choice = beginChoice(0);
  let savedAtMs = SAVE_WINDOW_MS;
  for (const { t_ms, lat, lng, accuracy_m = null, speed_mps = null } of rows) {
    const quality = { accuracyM: knownAccuracy(accuracy_m), speedMps: knownSpeed(speed_mps) };
    choice = considerFix(choice, { at: t_ms!, lat: lat!, lng: lng!, ...quality });
    if (choice.best && isGoodFix(choice.best)) savedAtMs = Math.min(savedAtMs, Math.max(0, t_ms!));
  }
  return choice.best && { lat: choice.best.lat, lng: choice.best.lng, savedAtMs };
}
