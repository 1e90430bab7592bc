import type { Point } from "./geometry";

/** Links to walking directions, best first. The numbers never follow the locale. */
export function walkingLinks({ lat, lng }: Point, platform: string): string[] {
  const spot = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const anywhere = `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(spot)}&travelmode=walking`;
  if (platform === "ios") return [`https://maps.apple.com/?daddr=${spot}&dirflg=w`, anywhere];
  if (platform === "android") return [`google.navigation:q=${spot}&mode=w`, `geo:${spot}?q=${spot}`, anywhere];
  return [anywhere];
}
