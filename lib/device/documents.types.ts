import type { FileReader } from "./files.types";

export type DocumentKind = "csv" | "zip";

/** The way files leave and enter the app. */
export interface Documents {
  /** Hands over a file in app storage. Nothing says whether it was saved, and on iOS this may never settle. */
  share(path: string, kind: DocumentKind): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<FileReader | null>;
}
