import type { ComponentType } from "react";

import { drawing } from "./drawing";
import type { MapSurfaceProps } from "./map-surface.types";
import { PlanMap } from "./plan-map";
import { PlatformMap } from "./platform-map";

export const MapSurface: ComponentType<MapSurfaceProps> = drawing === "platform" ? PlatformMap : PlanMap;
