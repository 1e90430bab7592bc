// Runs recordings through the app's own rules: node --import tsx scripts/replay.ts KIND FILE...
import fs from "node:fs";

import Papa from "papaparse";

import { beginChoice, considerFix, isGoodFix, knownAccuracy, knownSpeed, SAVE_WINDOW_MS } from "@/lib/rules/fix-choice";
import { bearingDeg, distanceM } from "@/lib/rules/geometry";
import { steadyHeading, type SteadyHeading } from "@/lib/rules/heading-filter";

type Row = Record<string, number | null>;

function geodesy(rows: Row[]): number[][] {
  return rows.map((row) => {
    const [from, to] = [
      { lat: row.lat1!, lng: row.lng1! },
      { lat: row.lat2!, lng: row.lng2! },
    ];
    return [distanceM(from, to), bearingDeg(from, to)];
  });
}

function save(rows: Row[]): { lat: number; lng: number; savedAtMs: number } | null {
  let choice = beginChoice(0);
  let savedAtMs = SAVE_WINDOW_MS;
  for (const { t_ms, lat, lng, accuracy_m = null, speed_mps = null } of rows) {
    const quality = { accuracyM: knownAccuracy(accuracy_m), speedMps: knownSpeed(speed_mps) };
    choice = considerFix(choice, { at: t_ms!, lat: lat!, lng: lng!, ...quality });
    if (choice.best && isGoodFix(choice.best)) savedAtMs = Math.min(savedAtMs, Math.max(0, t_ms!));
  }
  return choice.best && { lat: choice.best.lat, lng: choice.best.lng, savedAtMs };
}

function compass(rows: Row[]): number[] {
  let heading: SteadyHeading | null = null;
  return rows.map((row) => (heading = steadyHeading(heading, row.t_ms!, row.heading_deg!)).degrees);
}

const replays: Record<string, (rows: Row[]) => unknown> = { geodesy, save, compass };
const [kind = "", ...files] = process.argv.slice(2);
const replay = replays[kind];
if (!replay || files.length === 0) {
  console.error(`Usage: replay.ts ${Object.keys(replays).join("|")} FILE...`);
  process.exit(2);
}
for (const file of files) {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  console.log(JSON.stringify(replay(Papa.parse<Row>(fs.readFileSync(file, "utf8"), options).data)));
}
