import { dotted, placePriceText, placeText } from "@/lib/format";
import type { Point } from "@/lib/rules/geometry";
import type { KnownPlace, Session, Vehicle } from "@/lib/rules/records";
import { destinationOf } from "@/lib/rules/spots";
import { palettes } from "@/theme.config";

import type { MapPin } from "./map-surface.types";

const PARKING_SIGN = "P";

export function vehiclePin({ id, lat, lng }: Point & { id: string }, vehicle: Vehicle | undefined): MapPin {
  return {
    id,
    lat,
    lng,
    label: vehicle?.name ?? PARKING_SIGN,
    text: PARKING_SIGN,
    color: vehicle?.color ?? palettes.light.fill,
  };
}

/** Stands where the way back leads, which can be the entrance. Null for a parking with no position. */
export function parkingPin(session: Session, vehicle: Vehicle | undefined): MapPin | null {
  const destination = destinationOf(session);
  return destination && vehiclePin({ ...destination, id: session.id }, vehicle);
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
