import { readSettings, writeSettings } from "@/lib/db/settings";
import type { Db } from "@/lib/db/store";
import { buildTileSource } from "@/lib/device/build";
import type { RegionalDefaults } from "@/lib/device/types";
import { storedSettings, type StoredSettings } from "@/lib/rules/records";

import type { Context } from "./context";

export type Settings = StoredSettings &
  Required<Pick<StoredSettings, "units" | "defaultLeadMin" | "tileSource" | "offlineMapOnly" | "setAsideSeen">>;

export async function loadSettings(db: Db, { units }: RegionalDefaults): Promise<Settings> {
  const stored = await readSettings(db);
  const defaults = { units, defaultLeadMin: 10, offlineMapOnly: false, setAsideSeen: 0 } as const;
  return { ...defaults, ...stored, tileSource: stored.tileSource ?? buildTileSource() };
}

export const changeSettings = ({ store }: Context, changes: StoredSettings): Promise<void> =>
  store.write((db) => writeSettings(db, storedSettings.parse(changes)));
