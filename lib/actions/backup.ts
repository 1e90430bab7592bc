import { readContents } from "@/lib/db/contents";
import { CACHE } from "@/lib/device/files.types";
import { BACKUP_JSON, BACKUP_LIMITS, photoPathsOf, SCHEMA_VERSION, type Backup } from "@/lib/rules/backup-format";
import { refuse } from "@/lib/rules/refusal";
import { wallTime } from "@/lib/rules/zoned-time";

import type { Context } from "./context";
import { changeSettings } from "./settings";
import { zipWriter } from "./zip";

/** Writes the backup file for the share sheet. One photo is in memory at a time. */
export async function writeBackup(
  context: Context,
  onProgress: (share: number) => void,
): Promise<{ path: string; missingPhotos: number }> {
  const { store, files, clock } = context;
  const createdAt = clock.now();
  const contents = await store.read(readContents);
  const settings = { ...contents.settings, lastBackupAt: createdAt };
  const backup: Backup = { schemaVersion: SCHEMA_VERSION, createdAt, ...contents, settings };
  const json = new TextEncoder().encode(JSON.stringify(backup));
  const photoPaths = photoPathsOf(backup);
  if (json.length > BACKUP_LIMITS.jsonBytes || photoPaths.length >= BACKUP_LIMITS.entries) refuse("backup.tooLarge");

  const { date, time } = wallTime(createdAt, clock.timeZone());
  const path = `${CACHE}/parking-backup-${date}-${time.replace(":", "")}.zip`;
  const file = await files.openWriter(path);
  let [totalBytes, missingPhotos] = [json.length, 0];
  try {
    const zip = zipWriter(file);
    await zip.add(BACKUP_JSON, json);
    for (const [index, photoPath] of photoPaths.entries()) {
      const bytes = await files.read(photoPath);
      if (!bytes) missingPhotos += 1;
      else if ((totalBytes += bytes.length) > BACKUP_LIMITS.totalBytes) refuse("backup.tooLarge");
      else await zip.add(photoPath, bytes);
      onProgress((index + 1) / photoPaths.length);
    }
    await zip.end();
    await file.close();
  } catch (error) {
    await file.close().catch(() => undefined);
    await files.remove(path);
    throw error;
  }
  await changeSettings(context, { lastBackupAt: createdAt });
  return { path, missingPhotos };
}
