import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { isTab, TABS, type TabName } from "@/constants/routes";
import { useTabPress } from "@/hooks/core/use-routes";
import { t } from "@/lib/strings";

import { ToastBar } from "./feedback-views";
import { Icon, type IconName } from "./ui/icon";
import { Text } from "./ui/text";
import { Touch } from "./ui/touch";

const ICONS: Record<TabName, IconName> = {
  Home: "map",
  Nearby: "near-me",
  History: "history",
  Vehicles: "directions-car",
  Settings: "settings",
};

export function TabBar({ state, insets }: BottomTabBarProps): ReactElement {
  const openTab = useTabPress();
  // A detail screen keeps the tab that led to it lit.
  const visited = state.history.map(({ key }) => state.routes.find((route) => route.key === key)?.name ?? "");
  const current = visited.filter(isTab).at(-1);
  return (
    <>
      <ToastBar />
      <View role="tablist" className="flex-row border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
        {TABS.map((name) => {
          const tone = name === current ? "brand" : "quiet";
          return (
            <Touch
              key={name}
              role="tab"
              aria-label={t(`tab.${name}`)}
              aria-selected={name === current}
              testID={`tab-${name.toLowerCase()}`}
              onPress={() => openTab(name)}
              className="min-h-15 flex-1 items-center justify-center gap-0.5 py-1"
            >
              <Icon name={ICONS[name]} tone={tone} size={24} />
              <Text variant="badge" tone={tone} numberOfLines={1} isCapped>
                {t(`tab.${name}`)}
              </Text>
            </Touch>
          );
        })}
      </View>
    </>
  );
}
