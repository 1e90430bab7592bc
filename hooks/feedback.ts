import { create } from "zustand";

import type { Undoable } from "@/lib/actions/context";
import { explain } from "@/lib/rules/refusal";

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
}

const TOAST_MS = 10_000;
let toastTimer: ReturnType<typeof setTimeout> | undefined;

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null }));

function takeToast(): Toast | null {
  const { toast } = useFeedback.getState();
  clearTimeout(toastTimer);
  useFeedback.setState({ toast: null });
  return toast;
}

export function dismissToast(): void {
  // What this fails to remove, the next launch sweeps.
  takeToast()?.undoable?.finish?.().catch(() => undefined);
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
