import CRC32 from "crc-32";
import { inflateSync, Zip, type ZipInputFile } from "fflate";
import { unzipRaw, type ZipEntry } from "unzipit";

import type { FileReader, FileWriter } from "@/lib/device/files.types";
import { refuse } from "@/lib/rules/refusal";

export const checksumOf = (bytes: Uint8Array): number => CRC32.buf(bytes) >>> 0;

/** Writes a zip one entry at a time. Entries are stored as they are, since photos do not compress. */
export function zipWriter(file: FileWriter): {
  add(name: string, bytes: Uint8Array): Promise<void>;
  end(): Promise<void>;
} {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function flush(): Promise<void> {
    for (const chunk of chunks.splice(0)) await file.write(chunk);
  }
  return {
    async add(filename, bytes) {
      // fflate's own checksum is several times slower than this one.
      const entry: ZipInputFile = { filename, size: bytes.length, crc: checksumOf(bytes), compression: 0 };
      zip.add(entry);
      entry.ondata!(null, bytes as Uint8Array<ArrayBuffer>, true);
      await flush();
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}

export interface ZipItem {
  name: string;
  size: number;
  checksum: number;
  /** Refuses an entry that does not match its checksum. */
  read(): Promise<Uint8Array>;
}

// unzipit keeps these to itself, checks no checksum, and inflates with a stream that Hermes lacks.
type DirectoryEntry = { _rawEntry: { crc32: number; relativeOffsetOfLocalHeader: number } };
const LOCAL_HEADER = { bytes: 30, nameLengthAt: 26, extraLengthAt: 28 };
const [STORED, DEFLATED] = [0, 8];
const MAX_DIRECTORY_BYTES = 32_000_000;

function itemOf(file: FileReader, entry: ZipEntry): ZipItem {
  const { name, size, compressedSize, compressionMethod } = entry;
  const { crc32: checksum, relativeOffsetOfLocalHeader: offset } = (entry as unknown as DirectoryEntry)._rawEntry;

  async function unpack(): Promise<Uint8Array | null> {
    const header = await file.read(offset, LOCAL_HEADER.bytes);
    const lengthAt = (at: number): number => header[at]! + 256 * header[at + 1]!;
    const start =
      offset + LOCAL_HEADER.bytes + lengthAt(LOCAL_HEADER.nameLengthAt) + lengthAt(LOCAL_HEADER.extraLengthAt);
    if (!(start + compressedSize <= file.size) || compressedSize > 2 * size + 1024) return null;
    const packed = await file.read(start, compressedSize);
    return compressionMethod === STORED ? packed : inflateSync(packed, { out: new Uint8Array(size) });
  }

  async function read(): Promise<Uint8Array> {
    if (entry.encrypted || ![STORED, DEFLATED].includes(compressionMethod)) refuse("restore.unsupportedZip");
    const bytes = await unpack().catch(() => null);
    return bytes && checksumOf(bytes) === checksum ? bytes : refuse("restore.damaged", { name });
  }
  // Older Windows tools write backslashes.
  return { name: name.replace(/\\/g, "/"), size, checksum, read };
}

/** Lists a zip by its central directory. Reading it as a stream would stop at zip signatures inside photos. */
export async function listZip(file: FileReader): Promise<ZipItem[]> {
  let isOversized = false;
  const reader = {
    getLength: async () => file.size,
    read(offset: number, length: number) {
      isOversized = length > MAX_DIRECTORY_BYTES;
      return isOversized ? Promise.reject(new RangeError()) : file.read(offset, length);
    },
  };
  const { entries } = await unzipRaw(reader).catch(async () => {
    const startsAsZip = file.size >= 2 && String.fromCharCode(...(await file.read(0, 2))) === "PK";
    return refuse(isOversized ? "restore.tooManyFiles" : startsAsZip ? "restore.truncated" : "restore.notZip");
  });
  return entries.filter((entry) => !entry.isDirectory).map((entry) => itemOf(file, entry));
}
