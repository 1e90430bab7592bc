import { CommonActions, useNavigation, type NavigationProp, type NavigationState } from "@react-navigation/native";
import { useMemo } from "react";
import { create } from "zustand";

import type { Routes, TabName } from "@/constants/routes";
import { lightTap } from "@/lib/device/haptics";

interface Router {
  open: NavigationProp<Routes>["navigate"];
  back(): void;
  /** Also forgets the way here, so that Back does not return to a finished step. */
  home(): void;
  /** Whether the user is still on this screen. */
  isCurrent(): boolean;
}

function onlyHome(state: Readonly<NavigationState>): ReturnType<typeof CommonActions.reset> {
  return CommonActions.reset({ ...state, index: 0, history: [{ type: "route", key: state.routes[0]!.key }] });
}

export function useRoutes(): Router {
  const navigation = useNavigation<NavigationProp<Routes>>();
  return useMemo(() => {
    const home = (): void => navigation.dispatch(onlyHome);
    return {
      open: navigation.navigate,
      isCurrent: navigation.isFocused,
      home,
      back: () => (navigation.canGoBack() ? navigation.goBack() : home()),
    };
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

/** Changes when all the data is replaced, so that no search, filter or map position outlives what it was about. */
export const useScreensKey = create(() => 0);
export const resetScreens = (): void => useScreensKey.setState((key) => key + 1);
