import * as Linking from "expo-linking";
import { Share } from "react-native";

import { LINK_SCHEME } from "@/constants/links";

import type { Links } from "./links.types";

// Expo Go starts the app with its own address, and puts a link's path after /--/.
const pathOf = (url: string): string | undefined =>
  url.toLowerCase().startsWith(`${LINK_SCHEME}:`) ? url.slice(LINK_SCHEME.length + 1) : url.split("/--/")[1];

export const links: Links = {
  linkTo: (path) => `${LINK_SCHEME}://${path}`,
  onOpen(listener) {
    // The library keeps the last link, however it came. Taking it from there keeps a new root from acting on it again.
    function take(): void {
      const path = pathOf(Linking.getLinkingURL() ?? "");
      Linking.clearInitialURL();
      if (path) listener(path);
    }
    const subscription = Linking.addEventListener("url", take);
    take();
    return () => subscription.remove();
  },
  shareText: (message) => Share.share({ message }).then(() => "offered"),
};
