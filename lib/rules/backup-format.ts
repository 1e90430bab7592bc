import * as z from "zod/mini";

import {
  MAX_PHOTOS,
  photoRecord,
  placeRecord,
  portableSettings,
  regionRecord,
  sessionRecord,
  setAsideRecord,
  timerRecord,
  vehicleRecord,
} from "./records";
import { refuse } from "./refusal";

export const SCHEMA_VERSION = 1;
export const BACKUP_JSON = "backup.json";

/** Within what a zip holds without the Zip64 extension, which the writer lacks. */
export const BACKUP_LIMITS = { entries: 60_000, totalBytes: 4e9, jsonBytes: 200e6, photoBytes: 30e6 };

const backupRecord = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: vehicleRecord.shape.createdAt,
  settings: portableSettings,
  vehicles: z.array(vehicleRecord),
  places: z.array(placeRecord),
  sessions: z.array(sessionRecord),
  photos: z.array(photoRecord),
  timers: z.array(timerRecord),
  regions: z.array(regionRecord),
  setAside: z.array(setAsideRecord),
});

export type Backup = z.infer<typeof backupRecord>;
export type Contents = Omit<Backup, "schemaVersion" | "createdAt">;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return refuse("restore.notJson");
  }
}

export function readBackupJson(text: string): Backup {
  const json = parseJson(text);
  const version = z.object({ schemaVersion: z.union([z.number(), z.string()]) }).safeParse(json).data?.schemaVersion;
  if (version === undefined) refuse("restore.notBackup");
  if (version !== SCHEMA_VERSION) refuse("restore.version", { found: JSON.stringify(version), known: SCHEMA_VERSION });
  const { data, error } = backupRecord.safeParse(json);
  if (error) refuse("restore.invalid", { where: z.core.toDotPath(error.issues[0]!.path) });
  checkReferences(data);
  return data;
}

function distinct<T>(kind: string, values: T[]): Set<T> {
  const set = new Set(values);
  return set.size === values.length ? set : refuse("restore.duplicate", { kind });
}

function checkReferences(backup: Backup): void {
  const { vehicles, places, sessions, photos, timers } = backup;
  const idsOf = (rows: { id: string | number }[]) => rows.map((row) => row.id);
  for (const kind of ["vehicles", "places", "sessions", "photos", "timers", "regions", "setAside"] as const) {
    distinct(kind, idsOf(backup[kind]));
  }
  distinct(
    "timers",
    timers.map((timer) => timer.sessionId),
  );
  distinct(
    "photos",
    photos.map((photo) => photo.fileUri),
  );

  function checkLinks<T>(kind: string, rows: T[], field: keyof T & string, targets: { id: string }[]): void {
    const known = new Set<unknown>([null, ...idsOf(targets)]);
    const index = rows.findIndex((row) => !known.has(row[field]));
    if (index >= 0) refuse("restore.reference", { where: `${kind}[${index}].${field}` });
  }
  const unmerged = places.filter((place) => place.mergedIntoId === null);
  checkLinks("places", places, "mergedIntoId", unmerged);
  checkLinks("sessions", sessions, "vehicleId", vehicles);
  checkLinks("sessions", sessions, "placeId", unmerged);
  checkLinks("photos", photos, "sessionId", sessions);
  checkLinks("timers", timers, "sessionId", sessions);

  const active = sessions.filter((session) => session.status === "active");
  for (const { id, name, archivedAt } of vehicles) {
    const parked = active.filter((session) => session.vehicleId === id).length;
    if (parked > 1) refuse("restore.twoActive", { name });
    if (parked > 0 && archivedAt !== null) refuse("restore.archivedActive", { name });
  }
  const photoCounts = new Map<string, number>();
  for (const { sessionId } of photos) photoCounts.set(sessionId, (photoCounts.get(sessionId) ?? 0) + 1);
  if ([...photoCounts.values()].some((count) => count > MAX_PHOTOS)) refuse("photo.limit", { max: MAX_PHOTOS });
}

/** Every photo file that the data names, those of set-aside records included. */
export function photoPathsOf({ photos, setAside }: Pick<Contents, "photos" | "setAside">): string[] {
  const setAsidePaths = setAside.flatMap((row) => row.content.match(/photos\/[0-9a-f-]{36}\.jpg/gi) ?? []);
  return [...new Set([...photos.map((photo) => photo.fileUri), ...setAsidePaths])];
}
