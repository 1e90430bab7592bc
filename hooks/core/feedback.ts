import { create } from "zustand";

import type { Undoable } from "@/lib/actions/context";
import { explain } from "@/lib/rules/refusal";
import { t, type StringKey } from "@/lib/strings";

export interface Toast {
  message: string;
  isError?: boolean;
  undoable?: Undoable;
}

export interface Question {
  title: string;
  body: string;
  confirm: string;
  isDestructive?: boolean;
  /** A second, destructive way to say yes. */
  alternative?: string;
}

export type Answer = "confirm" | "alternative" | null;

interface Feedback {
  toast: Toast | null;
  question: (Question & { answer(answer: Answer): void }) | null;
  /** While this runs the app takes no other taps, since a restore would wipe what they saved. */
  longJob: { label: string; share: number } | null;
}

const TOAST_MS = 10_000;
let toastTimer: ReturnType<typeof setTimeout> | undefined;

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null, longJob: null }));

function takeToast(): Toast | null {
  const { toast } = useFeedback.getState();
  clearTimeout(toastTimer);
  useFeedback.setState({ toast: null });
  return toast;
}

export function dismissToast(): void {
  // What this fails to remove, the next launch sweeps.
  takeToast()
    ?.undoable?.finish?.()
    .catch(() => undefined);
}

/** An error stays until it is dismissed or replaced. */
export function showToast(toast: Toast): void {
  dismissToast();
  useFeedback.setState({ toast });
  if (!toast.isError) toastTimer = setTimeout(dismissToast, TOAST_MS);
}

export const showError = (error: unknown): void => showToast({ message: explain(error), isError: true });

export const undoToast = (): void => void takeToast()?.undoable?.undo().catch(showError);

export function ask(question: Question): Promise<Answer> {
  useFeedback.getState().question?.answer(null);
  return new Promise((resolve) => {
    function answer(given: Answer): void {
      useFeedback.setState({ question: null });
      resolve(given);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });
}

const PROGRESS_STEP = 0.02;

export function withProgress<T>(
  label: StringKey,
  job: (onProgress: (share: number) => void) => Promise<T>,
): Promise<T> {
  let shown = -1;
  function report(share: number): void {
    if (share - shown >= PROGRESS_STEP) useFeedback.setState({ longJob: { label: t(label), share: (shown = share) } });
  }
  report(0);
  return job(report).finally(() => useFeedback.setState({ longJob: null }));
}
