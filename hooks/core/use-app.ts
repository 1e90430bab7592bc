import { createContext, use } from "react";

import type { Context } from "@/lib/actions/context";

export const AppContext = createContext<Context | null>(null);
export const useApp = (): Context => use(AppContext)!;

/** False inside a tab that is mounted but hidden, which must then leave sensors and queries alone. */
export const ShowingContext = createContext(true);
export const useIsShowing = (): boolean => use(ShowingContext);
