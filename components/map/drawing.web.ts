import type { Drawing } from "./map-surface.types";

export const drawing: Drawing = "browser";
