import { randomUUID } from "expo-crypto";

import { compass } from "./compass";
import { documents } from "./documents";
import { files } from "./files";
import { geocoder } from "./geocoder";
import { images } from "./images";
import { links } from "./links";
import { location } from "./location";
import { motion } from "./motion";
import { network } from "./network";
import { otherApps } from "./other-apps";
import { clock, regionalDefaults } from "./regional";
import { reminders } from "./reminders";
import type { Devices } from "./types";

export const realDevices = (): Devices => ({
  clock,
  newId: randomUUID,
  regional: regionalDefaults(),
  location,
  compass,
  motion,
  geocoder,
  network,
  reminders,
  files,
  documents,
  images,
  otherApps,
  links,
});
