import Constants from "expo-constants";
import { Directory, FileMode, Paths, type File } from "expo-file-system";
import { Platform } from "react-native";

import { CACHE, type FileStore } from "./files.types";
import { fileAt, fileWithFolder, folderAt, yieldWhenDue } from "./phone-files";

const CACHE_FOLDERS = [CACHE, "Camera", "ImageManipulator", "ImagePicker", "DocumentPicker"];
const ANDROID_HTTP_CACHE = "http-cache";
// In a folder that is named by the bundle identifier.
const IOS_HTTP_CACHE = /^(Cache\.db.*|fsCachedData)$/;

const entriesOf = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : []);

function removeAll(entries: (File | Directory)[]): void {
  for (const entry of entries) if (entry.exists) entry.delete();
}

/** Where iOS puts its copy of a picked file. */
const iosInboxes = (): (File | Directory)[] =>
  entriesOf(new Directory(Paths.document.parentDirectory, "tmp")).filter(({ name }) => name.endsWith("-Inbox"));

export const files: FileStore = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  async write(path, bytes) {
    fileWithFolder(path).write(bytes);
    await yieldWhenDue();
  },
  async openWriter(path) {
    const file = fileWithFolder(path);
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
  move: (from, to) => fileAt(from).move(fileWithFolder(to), { overwrite: true }),
  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
    await yieldWhenDue();
  },
  list: async (path) => entriesOf(folderAt(path)).map((entry) => entry.name),
  async link(path) {
    const file = fileAt(path);
    return file.exists ? { uri: file.uri, release: () => undefined } : null;
  },
  freeBytes: async () => Paths.availableDiskSpace,
  async clearCaches() {
    removeAll(CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name)));
    if (Platform.OS === "ios") removeAll(iosInboxes());
  },
  async clearHttpCache() {
    if (Platform.OS === "android") return removeAll([new Directory(Paths.cache, ANDROID_HTTP_CACHE)]);
    const folder = new Directory(Paths.cache, Constants.expoConfig?.ios?.bundleIdentifier ?? "");
    removeAll(entriesOf(folder).filter(({ name }) => IOS_HTTP_CACHE.test(name)));
  },
};
