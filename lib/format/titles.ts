import type { Point } from "@/lib/rules/geometry";
import type { KnownPlace, Session } from "@/lib/rules/records";
import { hasPosition, type Spot } from "@/lib/rules/spots";
import { t } from "@/lib/strings";

export const coordinatesText = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
export const positionText = (spot: Pick<Spot, "lat" | "lng">): string =>
  hasPosition(spot) ? coordinatesText(spot) : t("parking.noPosition");
export const whereText = (spot: Pick<Session, "lat" | "lng" | "address">): string => spot.address ?? positionText(spot);
/** What a parking or a visit is called. */
export const parkingTitle = (session: Session, place: Pick<KnownPlace, "name"> | null): string =>
  place?.name ?? whereText(session);
export const placeText = (place: KnownPlace): string => place.name ?? whereText(place);
export const dotted = (...parts: (string | null | false | undefined)[]): string => parts.filter(Boolean).join(" · ");
