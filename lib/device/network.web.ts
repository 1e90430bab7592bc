import type { Network } from "./network.types";

const EVENTS = ["online", "offline"];

export const network: Network = {
  isOnline: async () => navigator.onLine,
  onChange(listener) {
    const report = (): void => listener(navigator.onLine);
    EVENTS.forEach((name) => window.addEventListener(name, report));
    return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
  },
  get: (url, signal) => fetch(url, { signal, credentials: "omit" }),
};
