import { knownAccuracy, knownSpeed } from "@/lib/rules/fix-choice";

import type { LocationAccess, LocationDevice } from "./location.types";

const ACCESS: Record<PermissionState, LocationAccess> = { granted: "granted", denied: "denied", prompt: "unasked" };
const REPEAT_MS = 1000;

// Safari, and any one-time grant, goes on reporting "prompt" after the user has answered.
let answer: LocationAccess | null = null;
const isDenial = (error: GeolocationPositionError): boolean => error.code === error.PERMISSION_DENIED;

async function access(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" && answer ? answer : ACCESS[state];
}

export const location: LocationDevice = {
  access,
  async request() {
    answer = await new Promise<LocationAccess>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve("granted"),
        (error) => resolve(isDenial(error) ? "denied" : "granted"),
        { timeout: 1, maximumAge: Infinity },
      ),
    );
    return access();
  },
  async watch(onFix, onRefused) {
    // A browser reports a position only when it changes, so the last one stands until an error ends it.
    let current: GeolocationCoordinates | null = null;
    function report(): void {
      if (!current) return;
      const quality = { accuracyM: knownAccuracy(current.accuracy), speedMps: knownSpeed(current.speed) };
      onFix({ lat: current.latitude, lng: current.longitude, at: Date.now(), ...quality });
    }
    const repeat = setInterval(report, REPEAT_MS);
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => {
        current = coords;
        report();
      },
      (error) => {
        current = null;
        if (!isDenial(error)) return;
        answer = "denied";
        onRefused();
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => {
      clearInterval(repeat);
      navigator.geolocation.clearWatch(id);
    };
  },
  lastKnown: async () => null,
};
