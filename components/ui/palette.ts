import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { palettes } from "@/theme.config";

export type Palette = typeof palettes.light;

// The browser's useColorScheme listens anew at each render, and misses a change that a render overlaps.
const subscribe = (onChange: () => void): (() => void) => {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
};
const schemeNow = (): keyof typeof palettes => (Appearance.getColorScheme() === "dark" ? "dark" : "light");

export const useScheme = (): keyof typeof palettes => useSyncExternalStore(subscribe, schemeNow);

/** Raw colours, for the few things that take no class. */
export const usePalette = (): Palette => palettes[useScheme()];
