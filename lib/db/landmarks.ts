import { sql } from "drizzle-orm";

import { distanceM, METRES_PER_DEGREE, nearestFirst, type Point } from "@/lib/rules/geometry";

import type { Db } from "./store";

/** The nearest place that the user has named, which titles a spot that has no name or address of its own. */
export interface Near {
  nearName: string | null;
}

interface Spot {
  lat: number | null;
  lng: number | null;
  address: string | null;
  name?: string | null;
  placeName?: string | null;
}

const NEAR_M = 300;
const isUntitled = (spot: Spot): spot is Spot & Point =>
  spot.lat !== null && !spot.address && !spot.name && !spot.placeName;

/** One query for a whole page of visits or places, and none if all have a title. */
export async function withNearNames<T extends Spot>(db: Db, spots: T[]): Promise<(T & Near)[]> {
  const latitudes = (spots as Spot[]).filter(isUntitled).map(({ lat }) => lat);
  const reach = NEAR_M / METRES_PER_DEGREE;
  const rows =
    latitudes.length === 0
      ? []
      : await db.values<[string, number, number]>(
          sql`select distinct name, lat, lng from json_each(${JSON.stringify(latitudes)}) cross join places
            where name is not null and merged_into_id is null and lat between value - ${reach} and value + ${reach}`,
        );
  const named = rows.map(([name, lat, lng]) => ({ name, lat, lng }));
  return spots.map((spot) => {
    if (!isUntitled(spot)) return { ...spot, nearName: null };
    const [nearest] = nearestFirst(named, spot);
    return { ...spot, nearName: nearest && distanceM(nearest, spot) <= NEAR_M ? nearest.name : null };
  });
}
