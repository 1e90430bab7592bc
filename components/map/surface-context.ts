import { createContext, type ComponentType } from "react";

import type { MapSurfaceProps } from "./map-surface.types";

/** What draws the maps. The browser has none until just after Home's first frame. */
export const SurfaceContext = createContext<ComponentType<MapSurfaceProps> | undefined>(undefined);
