import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { classes } from "./classes";

export interface TouchProps extends Omit<PressableProps, "onPress"> {
  onPress(): void;
  /** For a choice that is on or off. */
  isChosen?: boolean;
  /** Takes no press for a moment, which is too short to show. */
  isGuarded?: boolean;
}

/** The one pressable: a button of thumb size that shows a press. */
export function Touch({ onPress, isChosen, isGuarded, disabled, className, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      // Phones read the first, and browsers the second.
      accessibilityState={{ selected: isChosen }}
      aria-pressed={isChosen}
      disabled={disabled || isGuarded}
      onPress={() => onPress()}
      className={classes("min-h-11 min-w-11 active:opacity-85", disabled && "opacity-50", className)}
      {...rest}
    />
  );
}
