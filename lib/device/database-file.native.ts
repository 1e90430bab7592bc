export const journalPragmas: string = "pragma journal_mode = wal;";

/** A phone runs one copy of the app, so there is nobody to wait for. */
export async function claimDatabase(): Promise<void> {}
