import { replaceContents } from "@/lib/db/contents";
import { allRegions } from "@/lib/db/regions";
import type { FileReader } from "@/lib/device/files.types";
import { BACKUP_JSON, BACKUP_LIMITS, photoPathsOf, readBackupJson, type Backup } from "@/lib/rules/backup-format";
import type { Region } from "@/lib/rules/records";
import { refuse } from "@/lib/rules/refusal";
import { REGIONS_FOLDER } from "@/lib/rules/tiles";

import { stopDownloads } from "./areas";
import type { Context } from "./context";
import { STAGING_FOLDER, sweepLeftovers } from "./housekeeping";
import { photoPath } from "./photos";
import { checksumOf, listZip, type ZipItem } from "./zip";

/** A backup that has passed every check. */
export interface CheckedBackup {
  backup: Backup;
  /** By the path that the records give. An entry's own name never becomes a path. */
  photoFiles: Map<string, ZipItem>;
  missingPhotos: number;
}

const isFinderCopy = ({ name }: ZipItem): boolean => /(^|\/)(__MACOSX\/|\._)/.test(name);

/** Reads and checks the whole file, and changes nothing. */
export async function inspectBackup(file: FileReader, onProgress: (share: number) => void): Promise<CheckedBackup> {
  const items = (await listZip(file)).filter((item) => !isFinderCopy(item));
  if (items.length > BACKUP_LIMITS.entries) refuse("restore.tooManyFiles");
  if (items.reduce((sum, item) => sum + item.size, 0) > BACKUP_LIMITS.totalBytes) refuse("restore.tooLarge");

  // Zipping an unpacked backup again wraps it in a folder.
  const [json, ...others] = items.filter(({ name }) => name.toLowerCase().split("/").at(-1) === BACKUP_JSON);
  if (!json) refuse("restore.notBackup");
  if (others.length > 0) refuse("restore.severalBackups");
  if (json.size > BACKUP_LIMITS.jsonBytes) refuse("restore.tooLarge");
  const backup = readBackupJson(new TextDecoder().decode(await json.read()));

  const folder = json.name.slice(0, -BACKUP_JSON.length);
  const itemsByName = new Map(items.map((item) => [item.name.toLowerCase(), item]));
  const paths = photoPathsOf(backup);
  const photoFiles = new Map<string, ZipItem>();
  for (const [index, path] of paths.entries()) {
    const item = itemsByName.get((folder + path).toLowerCase());
    if (!item) continue;
    if (item.size > BACKUP_LIMITS.photoBytes) refuse("restore.tooLarge");
    await item.read();
    photoFiles.set(path, item);
    onProgress((index + 1) / paths.length);
  }
  return { backup, photoFiles, missingPhotos: paths.length - photoFiles.size };
}

/** Copies the photos in beside the present ones, overwriting none. Returns the paths that had to change for that. */
async function stagePhotos(
  { files, newId }: Context,
  photoFiles: CheckedBackup["photoFiles"],
  onProgress: (share: number) => void,
): Promise<Map<string, string>> {
  const renamed = new Map<string, string>();
  const staged: string[] = [];
  for (const [index, [path, item]] of [...photoFiles].entries()) {
    onProgress(index / photoFiles.size);
    const present = await files.read(path);
    if (present && checksumOf(present) === item.checksum) continue;
    if (present) renamed.set(path, photoPath(newId()));
    staged.push(renamed.get(path) ?? path);
    await files.write(`${STAGING_FOLDER}/${staged.at(-1)}`, await item.read());
  }
  for (const path of staged) await files.move(`${STAGING_FOLDER}/${path}`, path);
  return renamed;
}

/** Tiles are not in a backup, so an area is ready only if this device still has them. */
async function regionsAsRestored({ store, files }: Context, backedUp: Region[]): Promise<Region[]> {
  const folders = await files.list(REGIONS_FOLDER);
  const ready = (await store.read(allRegions)).filter(({ id, state }) => state === "ready" && folders.includes(id));
  return backedUp.map(
    (region) => ready.find(({ id }) => id === region.id) ?? { ...region, state: "failed", failure: null, sizeBytes: 0 },
  );
}

/** One transaction is the whole swap. Stopped before it, the app has its old data and some files to sweep. */
export async function restoreBackup(
  context: Context,
  { backup, photoFiles }: CheckedBackup,
  onProgress: (share: number) => void,
): Promise<void> {
  try {
    const renamed = await stagePhotos(context, photoFiles, onProgress);
    const photos = backup.photos.map((photo) => ({ ...photo, fileUri: renamed.get(photo.fileUri) ?? photo.fileUri }));
    await stopDownloads(context);
    const regions = await regionsAsRestored(context, backup.regions);
    await context.store.write((db) => replaceContents(db, { ...backup, photos, regions }));
  } finally {
    // The next launch sweeps again, so a failure here must not hide how the restore itself went.
    await sweepLeftovers(context).catch(() => undefined);
  }
  await context.syncReminders();
}
