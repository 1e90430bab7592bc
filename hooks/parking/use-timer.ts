import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { useApp } from "@/hooks/core/use-app";
import { useCommand } from "@/hooks/core/use-command";
import { cancelTimer, extendTimer, setTimer } from "@/lib/actions/timers";
import type { ReminderAccess } from "@/lib/device/reminders.types";
import type { Timer } from "@/lib/rules/records";
import { explain } from "@/lib/rules/refusal";

export const REMINDER_ACCESS = { queryKey: ["reminder access"] };

export function useReminderAccess(): { access: ReminderAccess | undefined; request(): void } {
  const { data, refetch } = useQuery({ ...REMINDER_ACCESS, queryFn: useApp().reminders.access });
  const run = useCommand();
  return {
    access: data,
    request: () => run((context) => context.reminders.request().then(context.syncReminders), refetch),
  };
}

interface TimerCommands {
  error: string | null;
  /** The end is worked out at the tap, so that a duration counts from then. */
  start(endFrom: (now: number) => number, leadMin: number): void;
  extend(timer: Timer, minutes: number, leadMin: number): void;
  cancel(): void;
}

export function useTimerCommands(sessionId: string, onDone: () => void): TimerCommands {
  const queries = useQueryClient();
  const [error, setError] = useState<string | null>(null);
  // The sheet covers the toast, so it shows its own errors.
  const run = useCommand((failure) => setError(explain(failure)));
  function finish(): void {
    void queries.invalidateQueries(REMINDER_ACCESS);
    onDone();
  }
  return {
    error,
    start: (endFrom, leadMin) =>
      run((context) => setTimer(context, sessionId, endFrom(context.clock.now()), leadMin), finish),
    extend: (timer, minutes, leadMin) => run((context) => extendTimer(context, timer, minutes, leadMin), finish),
    cancel: () => run((context) => cancelTimer(context, sessionId), finish),
  };
}
