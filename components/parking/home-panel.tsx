import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** What stands under Home's map. It scrolls before it would crowd the map out, and its footer always shows. */
export function HomePanel({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View className="max-h-[70%] shrink border-t border-line">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pt-3">
        {children}
      </ScrollView>
      <View className="px-4 py-3">{footer}</View>
    </View>
  );
}
