import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";

import { followsTap } from "./double-tap";
import { usePalette } from "./palette";

export function Toggle({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactElement {
  const { fill, quiet, paper } = usePalette();
  // The browser's switch has a second thumb colour, which React Native's types do not know.
  const thumb = { thumbColor: paper, activeThumbColor: paper };
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={(next) => (Platform.OS !== "web" && followsTap() ? undefined : onChange(next))}
      trackColor={{ true: fill, false: quiet }}
      hitSlop={12}
      {...thumb}
    />
  );
}
