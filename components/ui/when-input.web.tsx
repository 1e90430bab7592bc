import type { ReactElement } from "react";

import { classes } from "./classes";
import { INPUT_BOX } from "./field";
import type { WhenInputProps } from "./when-input.types";

export function WhenInput({ mode, label, value, onChange }: WhenInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={classes(INPUT_BOX, "min-w-0 grow [color-scheme:light_dark]")}
    />
  );
}
