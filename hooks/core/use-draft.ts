import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import { check, Refusal } from "@/lib/rules/refusal";
import { t } from "@/lib/strings";

import { showError, showToast } from "./feedback";

/** What was typed and is not stored yet, by form. It outlives the screen, so that leaving loses nothing. */
const unsaved = new Map<string, object>();
export const forgetDrafts = (): void => unsaved.clear();

export interface Draft<T> {
  key: string;
  values: T;
  set(changes: Partial<T>): void;
  discard(): void;
}

/** A form's values: the stored ones, overlaid with what the user has typed. */
export function useDraft<T extends object>(key: string, stored: T): Draft<T> {
  const [typed, setTyped] = useState<Partial<T>>(() => unsaved.get(key) ?? {});
  return {
    key,
    values: { ...stored, ...typed },
    set(changes) {
      unsaved.set(key, { ...unsaved.get(key), ...changes });
      setTyped((earlier) => ({ ...earlier, ...changes }));
    },
    discard: () => void unsaved.delete(key),
  };
}

/** Fields that are stored together. A fault in one part does not hold back the others. */
export interface Part<T> {
  fields: (keyof T)[];
  /** Refuses values that cannot be stored, and otherwise returns the write. */
  prepare(values: T): () => Promise<unknown>;
  /** Also stored during a pause in typing, in case the app is killed. */
  isEager?: boolean;
}

export interface Form<T, P extends string> extends Draft<T> {
  errors: Partial<Record<P, string>>;
  /** Stores what can be stored. */
  save(): void;
  /** Resolves to whether everything is stored, and if not says why, since the field may be out of sight. */
  submit(): Promise<boolean>;
}

const TYPING_PAUSE_MS = 500;

/** Stores a draft on Save, on leaving the screen and on leaving the app. */
export function useAutosave<T extends object, P extends string>(
  draft: Draft<T>,
  parts: Record<P, Part<T>>,
): Form<T, P> {
  const { key, values } = draft;
  const pending = (): Partial<T> => unsaved.get(key) ?? {};
  const named = Object.entries(parts) as [P, Part<T>][];

  async function savePart(part: Part<T>): Promise<string | undefined> {
    const typed = pending();
    if (!part.fields.some((field) => field in typed)) return;
    const { value: write, error } = check(() => part.prepare({ ...values, ...typed }));
    if (!write) return error;
    await write();
    const rest = { ...pending() };
    for (const field of part.fields) if (rest[field] === typed[field]) delete rest[field];
    unsaved.set(key, rest);
  }

  async function store(when: "pause" | "save" | "leave"): Promise<boolean> {
    try {
      const due = named.filter(([, part]) => when !== "pause" || part.isEager);
      const reason = (await Promise.all(due.map(([, part]) => savePart(part)))).find(Boolean);
      if (reason && when === "leave") showToast({ message: t("field.notSaved", { reason }), isError: true });
      return !reason;
    } catch (error) {
      // Leaving because the parking was undone leaves nothing to save to.
      if (!(error instanceof Refusal && error.key === "error.parkingGone")) showError(error);
      return false;
    }
  }

  const storeLatest = useEffectEvent(store);
  const typedText = JSON.stringify(pending());
  useEffect(() => {
    const timer = setTimeout(() => storeLatest("pause"), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => state !== "active" && storeLatest("save"));
    return () => {
      subscription.remove();
      void storeLatest("leave");
    };
  }, []);

  const errors = Object.fromEntries(named.map(([name, part]) => [name, check(() => part.prepare(values)).error]));
  return { ...draft, errors: errors as Form<T, P>["errors"], save: () => store("save"), submit: () => store("leave") };
}
