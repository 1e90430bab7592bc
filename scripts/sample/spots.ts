import fs from "node:fs";

import Papa from "papaparse";

import type { KnownSpot } from "./history";

/** Reads a CSV with the columns name, address, lat, lng and type. */
export const readSpots = (file: string): KnownSpot[] =>
  Papa.parse<KnownSpot>(fs.readFileSync(file, "utf8"), {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: { lat: true, lng: true },
  }).data.map((spot) => ({ ...spot, name: spot.name || null, address: spot.address || null }));
