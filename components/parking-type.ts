import type { ParkingType } from "@/lib/rules/records";

import type { IconName } from "./ui/icon";

export const TYPE_ICONS: Record<ParkingType, IconName> = {
  street: "signpost",
  garage: "garage",
  lot: "local-parking",
  other: "place",
};
