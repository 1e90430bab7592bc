import { useEffect, useEffectEvent, type ComponentProps, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { useIsShowing } from "@/hooks/use-app";

import { Text } from "./text";

/** Text that a screen reader says when it appears. The role does that in a browser, and a phone must be told. */
export function AlertText(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const isShowing = useIsShowing();
  const announce = useEffectEvent(() => isShowing && AccessibilityInfo.announceForAccessibility(props.children));
  // A figure that changes inside the same sentence is not news.
  const sentence = props.children.replace(/[\d.,]+/g, "");
  useEffect(() => void announce(), [sentence]);
  return <Text role="alert" {...props} />;
}
