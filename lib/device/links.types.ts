/** How the app's own links come in, and how a text goes out. A path is what `readLink` reads. */
export interface Links {
  linkTo(path: string): string;
  /** Also reports the link that started the app. Each link is reported once. */
  onOpen(listener: (path: string) => void): () => void;
  /** A browser with no share sheet copies the text. */
  shareText(text: string): Promise<"offered" | "copied">;
}
