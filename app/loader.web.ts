import { create } from "zustand";

import { Refusal } from "@/lib/rules/refusal";

import type { Loaded } from "./loader.types";

export const useBeyondHome = create<Loaded>(() => ({}));

/** Fetches all of it at once, so that no later tap waits and the page works on without a network. */
export function loadBeyondHome(): void {
  useBeyondHome.setState({ error: undefined });
  import("./beyond-home").then(
    (code) => useBeyondHome.setState({ code }),
    () => {
      useBeyondHome.setState({ error: new Refusal("error.partlyLoaded") });
      addEventListener("online", loadBeyondHome, { once: true });
    },
  );
}
