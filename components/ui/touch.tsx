import { useRef, type ReactElement } from "react";
import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";

import { classes } from "./classes";
import { takeTap } from "./double-tap";

export interface TouchProps extends Omit<PressableProps, "onPress"> {
  onPress(): void;
  /** For a choice that is on or off. */
  isChosen?: boolean;
  /** For a stepper, where each of several quick taps counts. */
  repeats?: boolean;
}

/** The one pressable: a button of thumb size that shows a press, and takes no second half of a double tap. */
export function Touch({ onPress, isChosen, repeats, disabled, className, ...rest }: TouchProps): ReactElement {
  const self = useRef(null);
  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y, timestamp: at = event?.timeStamp } = event?.nativeEvent ?? {};
    // A key or a screen reader presses nowhere, and never by a slip.
    if (!x || !y || takeTap({ x, y, at: at!, repeater: repeats ? self : undefined })) onPress();
  }
  return (
    <Pressable
      role="button"
      // Phones read the first, and browsers the second.
      accessibilityState={{ selected: isChosen }}
      aria-pressed={isChosen}
      disabled={disabled}
      onPress={press}
      className={classes("min-h-11 min-w-11 active:opacity-85", disabled && "opacity-50", className)}
      {...rest}
    />
  );
}
