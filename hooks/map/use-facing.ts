import { useSyncExternalStore } from "react";

import type { HeadingFeed } from "@/hooks/parking/use-compass";

// Finer than this cannot be seen on a dot.
const STEP_DEG = 3;
const silence = () => () => undefined;

/** Renders at each turn, so it is for the user's dot alone. */
export function useFacing(headings: HeadingFeed | undefined): number | null {
  return useSyncExternalStore(headings?.subscribe ?? silence, () => {
    const heading = headings?.getState() ?? null;
    return heading && Math.round(heading / STEP_DEG) * STEP_DEG;
  });
}
