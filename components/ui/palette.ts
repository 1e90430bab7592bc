import { useColorScheme } from "react-native";

import { palettes } from "@/theme.config";

export type Palette = typeof palettes.light;

/** Raw colours, for the few things that take no class. */
export const usePalette = (): Palette => palettes[useColorScheme() === "dark" ? "dark" : "light"];
