import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useRef } from "react";

import type { Context } from "@/lib/actions/context";

import { showError } from "./feedback";
import { useApp } from "./use-app";
import { overviewQuery } from "./use-overview";

type Run = (job: (context: Context) => Promise<unknown>, onDone?: () => void) => Promise<void>;

/**
 * Runs what a tap asked for. A second tap is ignored while the first runs, a failure is shown, and `onDone`
 * is called once the screens can see the result.
 */
export function useCommand(onError: (error: unknown) => void = showError): Run {
  const context = useApp();
  const queries = useQueryClient();
  const isRunning = useRef(false);
  return useCallback(
    async (job, onDone) => {
      if (isRunning.current) return;
      isRunning.current = true;
      try {
        // A job returns false when the user backed out of it.
        if ((await job(context)) === false) return;
        await queries.fetchQuery(overviewQuery(context));
        onDone?.();
      } catch (error) {
        onError(error);
      } finally {
        isRunning.current = false;
      }
    },
    [context, queries, onError],
  );
}
