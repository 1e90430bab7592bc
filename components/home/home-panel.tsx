import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Scroller } from "@/components/ui/scroller";

/** What stands under Home's map. It scrolls before it would crowd the map out, and its footer always shows. */
export function HomePanel({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View className="max-h-[78%] shrink border-t border-line">
      <Scroller contentContainerClassName="gap-3 px-4 pt-3">{children}</Scroller>
      <View className="gap-2 px-4 py-3">{footer}</View>
    </View>
  );
}
