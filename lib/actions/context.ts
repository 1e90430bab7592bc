import type { Store } from "@/lib/db/store";
import type { Devices } from "@/lib/device/types";

import { createAddresses, type Addresses } from "./addresses";
import { createLocator, type Locator } from "./locator";
import { createReminderSync } from "./reminders";

export interface Resources extends Devices {
  store: Store;
}

/** All that an action can reach. Tests hand in stand-in devices and a real database. */
export interface Context extends Resources {
  locator: Locator;
  addresses: Addresses;
  /** Makes the system's reminders match the database. */
  syncReminders(): Promise<void>;
  /** The area downloads that are running, by region. */
  downloads: Map<string, { stop(): Promise<void> }>;
}

/** An action that has happened, and can be taken back for a while. */
export interface Undoable {
  undo(): Promise<void>;
  /** Called instead, once the chance has passed. */
  finish?(): Promise<void>;
}

export function createContext(store: Store, devices: Devices): Context {
  const resources = { ...devices, store };
  return {
    ...resources,
    locator: createLocator(resources),
    addresses: createAddresses(resources),
    syncReminders: createReminderSync(resources),
    downloads: new Map(),
  };
}
