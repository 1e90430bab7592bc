import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsShowing } from "@/hooks/core/use-app";

/** The browser has its own back gesture. A hidden tab stays in the page, so it is taken out of the keyboard's reach. */
export function SceneGestures({ children }: { onBack?(): void; children: ReactNode }): ReactElement {
  return <View className={useIsShowing() ? "flex-1" : "invisible flex-1"}>{children}</View>;
}
