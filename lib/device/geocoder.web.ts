import type { Geocoder } from "./geocoder.types";

// Browsers have no geocoder and the app names no service, so addresses appear only if the page supplies one.
const page = globalThis as { parkingGeocoder?: Pick<Geocoder, "lookup"> };

export const geocoder: Geocoder = {
  isReady: async () => page.parkingGeocoder !== undefined,
  lookup: async (lat, lng) => (await page.parkingGeocoder?.lookup(lat, lng)) ?? null,
};
