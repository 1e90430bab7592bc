import { Refusal } from "@/lib/rules/refusal";

// The browser's SQLite has no write-ahead log. Holding the lock saves opening a journal for each write.
export const journalPragmas: string = "pragma locking_mode = exclusive; pragma journal_mode = truncate;";

const LOCK = "parking.db";
const RELOAD_GRACE_MS = 1500;
let isClaimed = false;

/** Only one tab can have the file open. The lock lasts as long as the page. */
export function claimDatabase(): Promise<void> {
  if (isClaimed) return Promise.resolve();
  if (!isSecureContext) return Promise.reject(new Refusal("error.insecurePage"));
  return new Promise((resolve, reject) => {
    function hold(): Promise<never> {
      isClaimed = true;
      // Asks the browser not to evict the data when its disk runs low.
      void navigator.storage.persist();
      resolve();
      return new Promise(() => undefined);
    }
    // Only a lock that is taken is waited for against the clock, or a slow start would pass for another tab.
    const awaitTurn = () => navigator.locks.request(LOCK, { signal: AbortSignal.timeout(RELOAD_GRACE_MS) }, hold);
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => (lock ? hold() : awaitTurn()))
      .catch(() => reject(new Refusal("error.otherTab")));
  });
}
