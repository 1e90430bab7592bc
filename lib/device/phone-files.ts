import { Directory, File, Paths } from "expo-file-system";

import { CACHE } from "./files.types";

const rootOf = (path: string): Directory => (path.split("/")[0] === CACHE ? Paths.cache : Paths.document);

export const fileAt = (path: string): File => new File(rootOf(path), path);
export const folderAt = (path: string): Directory => new Directory(rootOf(path), path);

/** Android's tile reader takes neither a file:// prefix nor percent-encoding. */
export const plainPath = (path: string): string => decodeURIComponent(fileAt(path).uri.replace(/^file:\/\//, ""));
