import { isStringKey, t, type StringKey, type StringValues } from "@/lib/strings";

/** A request that the app declines, with a message written for the user. */
export class Refusal extends Error {
  constructor(
    readonly key: StringKey,
    readonly values: StringValues = {},
  ) {
    super(t(key, values));
  }
}

export function refuse(key: StringKey, values?: StringValues): never {
  throw new Refusal(key, values);
}

/** Why something failed, in a form that can be stored and worded later. */
export interface Cause {
  key: string;
  values: StringValues;
}

export function causeOf(error: unknown): Cause {
  if (error instanceof Refusal) return { key: error.key, values: error.values };
  // Drizzle wraps the database's error in one that quotes the query and the user's text.
  if (error instanceof Error && error.cause) return causeOf(error.cause);
  const detail = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  const isFull = /disk is full|no space|enough space|out of space|ENOSPC|quota/i.test(detail);
  return isFull ? { key: "error.diskFull", values: {} } : { key: "error.unexpected", values: { detail } };
}

/** A stored cause can have a key that this release lacks. */
export const causeText = ({ key, values }: Cause): string => t(isStringKey(key) ? key : "error.title", values);

/** What to tell the user about any failure. */
export const explain = (error: unknown): string => causeText(causeOf(error));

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
