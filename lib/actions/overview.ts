import { allRegions } from "@/lib/db/regions";
import { activeParkings, latestVisit, type Parking } from "@/lib/db/sessions";
import { countSetAside } from "@/lib/db/settings";
import { allVehicles, inUse } from "@/lib/db/vehicles";
import { middleOf, pointOf, type Point } from "@/lib/rules/geometry";
import type { Region, Vehicle } from "@/lib/rules/records";

import type { Context } from "./context";
import { loadSettings, type Settings } from "./settings";

/** What nearly every screen shows. It stays small however long the history is. */
export interface Overview {
  settings: Settings;
  vehicles: Vehicle[];
  /** Archived vehicles too. */
  everyVehicle: Vehicle[];
  chosenVehicle: Vehicle | null;
  parkings: Parking[];
  regions: Region[];
  setAsideCount: number;
  /** Where to open a map when there is no position. */
  familiarPoint: Point | null;
}

export function loadOverview({ store, regional }: Context): Promise<Overview> {
  return store.read(async (db) => {
    const settings = await loadSettings(db, regional);
    const everyVehicle = await allVehicles(db);
    const parkings = await activeParkings(db, everyVehicle);
    const regions = await allRegions(db);
    const vehicles = inUse(everyVehicle);
    const familiar = parkings[0]?.session ?? (await latestVisit(db)) ?? (regions[0] && middleOf(regions[0].bounds));
    return {
      settings,
      vehicles,
      everyVehicle,
      chosenVehicle: vehicles.find(({ id }) => id === settings.chosenVehicleId) ?? vehicles[0] ?? null,
      parkings,
      regions,
      setAsideCount: await countSetAside(db),
      familiarPoint: familiar ? pointOf(familiar) : null,
    };
  });
}
