import { Directory, File, Paths } from "expo-file-system";

import { CACHE } from "./files.types";

const rootOf = (path: string): Directory => (path.split("/")[0] === CACHE ? Paths.cache : Paths.document);

export const fileAt = (path: string): File => new File(rootOf(path), path);
export const folderAt = (path: string): Directory => new Directory(rootOf(path), path);

/** Android's tile reader takes neither a file:// prefix nor percent-encoding. */
export const plainPath = (path: string): string => decodeURIComponent(fileAt(path).uri.replace(/^file:\/\//, ""));

// File calls block the JavaScript thread, so a long run of them lets the screen answer in between.
const BLOCKING_BUDGET_MS = 12;
let yieldedAt = 0;
export async function yieldWhenDue(): Promise<void> {
  if (performance.now() - yieldedAt < BLOCKING_BUDGET_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  yieldedAt = performance.now();
}

export function fileWithFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
