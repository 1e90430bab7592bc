import type { ReactElement } from "react";
import { Switch } from "react-native";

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
      onValueChange={onChange}
      trackColor={{ true: fill, false: quiet }}
      hitSlop={12}
      {...thumb}
    />
  );
}
