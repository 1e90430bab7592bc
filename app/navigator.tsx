import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type LinkingOptions,
  type RouteProp,
} from "@react-navigation/native";
import { createElement, useState, type ComponentType, type ReactElement } from "react";
import { Platform } from "react-native";

import { CrashGuard } from "@/components/crash-guard";
import { SceneGestures } from "@/components/scene-gestures";
import { TabBar } from "@/components/tab-bar";
import { AudibleContext } from "@/components/ui/alert";
import { isTab, type Routes } from "@/constants/routes";
import { dropWhatWasLeft } from "@/hooks/core/feedback";
import { navigation, routes, useScreensKey } from "@/hooks/core/routes";
import { ShowingContext } from "@/hooks/core/use-app";
import { useOpenings } from "@/hooks/parking/use-links";
import { t } from "@/lib/strings";

import { SCREENS } from "./screens";

const Tabs = createBottomTabNavigator<Routes>();

// The browser's Back works through its history, while the address stays the same: a reload then opens Home,
// as a relaunch does, and any static host can serve the app.
const LINKING: LinkingOptions<Routes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getPathFromState: () => "/",
  getStateFromPath: () => undefined,
};
// The root paints the page with a class, which changes with the theme in the same step as the text does.
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: "transparent" } };
const DOCUMENT_TITLE = { formatter: () => t("app.name") };

/** A tab stays mounted, to keep its place. A detail screen goes when it is left, and with it its sensors and map. */
function Scene({ route }: { route: RouteProp<Routes> }): ReactElement | null {
  const isFocused = useIsFocused();
  const screensKey = useScreensKey();
  if (!isFocused && !isTab(route.name)) return null;
  return (
    <ShowingContext value={isFocused}>
      <AudibleContext value={isFocused}>
        <SceneGestures onBack={isTab(route.name) ? undefined : routes.back}>
          <CrashGuard key={JSON.stringify([route.params, screensKey])}>
            {createElement(SCREENS[route.name]() as ComponentType<object>, route.params)}
          </CrashGuard>
        </SceneGestures>
      </AudibleContext>
    </ShowingContext>
  );
}

function Openings(): null {
  useOpenings();
  return null;
}

export function Navigator(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      theme={THEME}
      onStateChange={dropWhatWasLeft}
      onReady={() => setIsReady(true)}
    >
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {(Object.keys(SCREENS) as (keyof Routes)[]).map((name) => (
          <Tabs.Screen key={name} name={name} component={Scene} />
        ))}
      </Tabs.Navigator>
      {isReady && <Openings />}
    </NavigationContainer>
  );
}
