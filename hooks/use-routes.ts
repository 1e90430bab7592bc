import { CommonActions, useNavigation, type NavigationProp, type NavigationState } from "@react-navigation/native";
import { useMemo } from "react";

import type { Routes, TabName } from "@/constants/routes";
import { lightTap } from "@/lib/device/haptics";

interface Router {
  open: NavigationProp<Routes>["navigate"];
  back(): void;
  /** Also forgets the way here, so that Back does not return to a finished step. */
  home(): void;
}

function onlyHome(state: Readonly<NavigationState>): ReturnType<typeof CommonActions.reset> {
  return CommonActions.reset({ ...state, index: 0, history: [{ type: "route", key: state.routes[0]!.key }] });
}

export function useRoutes(): Router {
  const navigation = useNavigation<NavigationProp<Routes>>();
  return useMemo(() => {
    const home = (): void => navigation.dispatch(onlyHome);
    return { open: navigation.navigate, home, back: () => (navigation.canGoBack() ? navigation.goBack() : home()) };
  }, [navigation]);
}

/** Back from a tab leads Home, however many screens came before it. */
export function useTabPress(): (name: TabName) => void {
  const { home, open } = useRoutes();
  return (name) => {
    lightTap();
    home();
    if (name !== "Home") open(name);
  };
}
