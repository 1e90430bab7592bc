import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { REMINDER_ACCESS } from "@/hooks/parking/use-timer";
import { followConnection, tidyAtLaunch } from "@/lib/actions/housekeeping";

import { showError } from "./feedback";
import { useApp } from "./use-app";

/** The work that belongs to no screen. Each part fails on its own, so that a stuck file cannot cost a reminder. */
export function useLifecycle(): void {
  const context = useApp();
  const queries = useQueryClient();
  useEffect(() => {
    context.syncReminders().catch(showError);
    tidyAtLaunch(context).catch(showError);
    const stopFollowing = followConnection(context);
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" under its own prompts and Control Centre, with the app still in view.
      if (state === "inactive") return;
      context.locator.setForeground(state === "active");
      if (state !== "active") return;
      context.syncReminders().catch(showError);
      void queries.invalidateQueries(REMINDER_ACCESS);
    });
    return () => {
      stopFollowing();
      subscription.remove();
    };
  }, [context, queries]);
}
