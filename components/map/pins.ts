import { dotted, placePriceText, placeText } from "@/lib/format";
import type { KnownPlace, Session, Vehicle } from "@/lib/rules/records";
import { palettes } from "@/theme.config";

import type { MapPin } from "./map-surface.types";

const PARKING_SIGN = "P";

export function vehiclePin(
  { id, lat, lng }: Pick<Session, "id" | "lat" | "lng">,
  vehicle: Vehicle | undefined,
): MapPin {
  return {
    id,
    lat,
    lng,
    label: vehicle?.name ?? PARKING_SIGN,
    text: PARKING_SIGN,
    color: vehicle?.color ?? palettes.light.fill,
  };
}

export function placePin(place: KnownPlace): MapPin {
  const { id, lat, lng } = place;
  const price = placePriceText(place, place.usualCents);
  return {
    id,
    lat,
    lng,
    label: dotted(placeText(place), price),
    text: price ?? PARKING_SIGN,
    color: palettes.light.fill,
  };
}
