import { useParkings } from "@/hooks/core/use-overview";
import { freshFix, usePosition } from "@/hooks/map/use-position";
import type { Parking } from "@/lib/db/sessions";
import { nearestFirst } from "@/lib/rules/geometry";

/** Nearest first, or newest first with no position. A fix renders again only when it changes the order. */
export function useNearbyParkings(): { parkings: Parking[]; isByDistance: boolean } {
  const newestFirst = useParkings();
  const sorted = usePosition((now) => {
    const fix = freshFix(now);
    const spots = newestFirst.map((parking) => ({ ...parking.session, parking }));
    return fix && nearestFirst(spots, fix).map(({ parking }) => parking);
  });
  return { parkings: sorted ?? newestFirst, isByDistance: sorted !== null };
}
