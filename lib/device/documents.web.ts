import { getDocumentAsync } from "expo-document-picker";

import type { Documents } from "./documents.types";
import { files } from "./files";
import type { FileReader } from "./files.types";

export const documents: Documents = {
  async share(path) {
    // The address is left to lapse with the page, since nothing says when a download has finished.
    const { uri } = (await files.link(path))!;
    Object.assign(document.createElement("a"), { href: uri, download: path.split("/").at(-1) }).click();
  },
  async pick() {
    const file = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const reader: FileReader = {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
    return { open: async () => reader, close: () => undefined };
  },
};
