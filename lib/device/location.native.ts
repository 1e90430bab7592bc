import * as Location from "expo-location";
import { Platform } from "react-native";

import { knownAccuracy, knownSpeed, type Fix } from "@/lib/rules/fix-choice";

import type { LocationAccess, LocationDevice } from "./location.types";

// Without distanceInterval, Android waits for metres of movement before each fix.
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const quality = { accuracyM: knownAccuracy(coords.accuracy), speedMps: knownSpeed(coords.speed) };
  return { lat: coords.latitude, lng: coords.longitude, at: timestamp, ...quality };
}

async function access(): Promise<LocationAccess> {
  // First, because iOS reports switched-off services as a denial.
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  const { status, android, ios } = await Location.getForegroundPermissionsAsync();
  if (android?.accuracy === "coarse") return "approximate";
  if (status === "granted") return ios?.accuracy === "reduced" ? "approximate" : "granted";
  return status === "undetermined" ? "unasked" : "denied";
}

export const location: LocationDevice = {
  access,
  async request() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted && Platform.OS === "android" && !(await Location.hasServicesEnabledAsync())) {
      // Rejects when the user declines, which access() then reports.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    }
    return access();
  },
  async watch(onFix, onRefused) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (fix) => onFix(toFix(fix)), onRefused);
    return () => subscription.remove();
  },
  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },
};
