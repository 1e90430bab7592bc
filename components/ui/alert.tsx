import { createContext, use, useEffect, useEffectEvent, type ComponentProps, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { Text } from "./text";

/** False around what is mounted but out of sight, which must stay silent. */
export const AudibleContext = createContext(true);

/** Text that a screen reader says when it appears. The role does that in a browser, and a phone must be told. */
export function AlertText(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const isAudible = use(AudibleContext);
  const announce = useEffectEvent(() => isAudible && AccessibilityInfo.announceForAccessibility(props.children));
  // A figure that changes inside the same sentence is not news.
  const sentence = props.children.replace(/[\d.,]+/g, "");
  useEffect(() => void announce(), [sentence]);
  return <Text role="alert" {...props} />;
}
