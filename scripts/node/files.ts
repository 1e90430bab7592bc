import fs from "node:fs";
import path from "node:path";

import { CACHE, type FileReader, type FileStore } from "@/lib/device/files.types";

/** App storage in a real folder. Its calls block, as the phone's do. */
export function folderStore(root: string): FileStore {
  const at = (relative: string): string => path.join(root, relative);
  function withFolder(relative: string): string {
    fs.mkdirSync(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  }
  const remove = async (relative: string): Promise<void> => fs.rmSync(at(relative), { recursive: true, force: true });
  return {
    read: async (relative) => (fs.existsSync(at(relative)) ? fs.readFileSync(at(relative)) : null),
    write: async (relative, bytes) => fs.writeFileSync(withFolder(relative), bytes),
    async openWriter(relative) {
      const file = fs.openSync(withFolder(relative), "w");
      return { write: async (bytes) => fs.writeFileSync(file, bytes), close: async () => fs.closeSync(file) };
    },
    move: async (from, to) => fs.renameSync(at(from), withFolder(to)),
    remove,
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    link: async (relative) => (fs.existsSync(at(relative)) ? { uri: `file://${at(relative)}`, release() {} } : null),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    clearCaches: () => remove(CACHE),
  };
}

export function openReader(file: string): FileReader & { close(): void } {
  const handle = fs.openSync(file, "r");
  return {
    size: fs.fstatSync(handle).size,
    async read(offset, length) {
      const bytes = Buffer.allocUnsafeSlow(length);
      return bytes.subarray(0, fs.readSync(handle, bytes, 0, length, offset));
    },
    close: () => fs.closeSync(handle),
  };
}
