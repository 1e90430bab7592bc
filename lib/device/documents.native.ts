import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Documents } from "./documents.types";
import { fileAt } from "./phone-files";

const TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

export const documents: Documents = {
  share: (path, kind) => shareAsync(fileAt(path).uri, TYPES[kind]),
  async pick() {
    // Drives relabel files, so any type can be picked and the content decides. Only a copy can be read by offset.
    const asset = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    const handle = copy.open(FileMode.ReadOnly);
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        copy.delete();
      },
    };
  },
};
