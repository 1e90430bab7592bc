import { t, type StringKey, type StringValues } from "@/lib/strings";

/** A request that the app declines, with a message written for the user. */
export class Refusal extends Error {
  constructor(
    readonly key: StringKey,
    values?: StringValues,
  ) {
    super(t(key, values));
  }
}

export function refuse(key: StringKey, values?: StringValues): never {
  throw new Refusal(key, values);
}

/** What to tell the user about any failure. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  // Drizzle wraps the database's error in one that quotes the query and the user's text.
  if (error instanceof Error && error.cause) return explain(error.cause);
  const detail = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  const isFull = /disk is full|no space|enough space|out of space|ENOSPC|quota/i.test(detail);
  return isFull ? t("error.diskFull") : t("error.unexpected", { detail });
}

export type Checked<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** Runs a rule for a form field, which shows a refusal instead of throwing it. */
export function check<T>(rule: () => T): Checked<T> {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}
