import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { typeScale } from "@/theme.config";

// Told the theme's sizes, or it would take them for colours and drop one of the two.
const merge = extendTailwindMerge({ extend: { classGroups: { "font-size": [{ text: Object.keys(typeScale) }] } } });

/** Joins class names, the later winning a conflict. */
export const classes = (...names: ClassValue[]): string => merge(clsx(names));

export type Tone = "ink" | "quiet" | "brand" | "good" | "caution" | "danger" | "info" | "onfill";

// Written out in full, because Tailwind finds classes by reading the source.
export const TEXT_TONES: Record<Tone, string> = {
  ink: "text-ink",
  quiet: "text-quiet",
  brand: "text-brand",
  good: "text-good",
  caution: "text-caution",
  danger: "text-danger",
  info: "text-info",
  onfill: "text-onfill",
};

export const TINTS: Record<Tone, string> = {
  ink: "bg-raised",
  quiet: "bg-raised",
  brand: "bg-fill/12",
  good: "bg-good/12",
  caution: "bg-caution/12",
  danger: "bg-danger/12",
  info: "bg-info/12",
  onfill: "bg-fill",
};
