import { Directory, FileMode, Paths, type File } from "expo-file-system";

import { CACHE, type FileStore } from "./files.types";
import { fileAt, folderAt } from "./phone-files";

const CACHE_FOLDERS = [CACHE, "Camera", "ImageManipulator", "DocumentPicker"];

// These calls block the JavaScript thread, so a long run of them lets the screen answer in between.
const BLOCKING_BUDGET_MS = 12;
let yieldedAt = 0;
async function yieldWhenDue(): Promise<void> {
  if (performance.now() - yieldedAt < BLOCKING_BUDGET_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  yieldedAt = performance.now();
}

function withFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileStore = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  async write(path, bytes) {
    withFolder(path).write(bytes);
    await yieldWhenDue();
  },
  async openWriter(path) {
    const file = withFolder(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      async write(bytes) {
        handle.writeBytes(bytes);
        await yieldWhenDue();
      },
      close: async () => handle.close(),
    };
  },
  move: (from, to) => fileAt(from).move(withFolder(to), { overwrite: true }),
  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
    await yieldWhenDue();
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async link(path) {
    const file = fileAt(path);
    return file.exists ? { uri: file.uri, release: () => undefined } : null;
  },
  freeBytes: async () => Paths.availableDiskSpace,
  async clearCaches() {
    for (const folder of CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name))) {
      if (folder.exists) folder.delete();
    }
  },
};
