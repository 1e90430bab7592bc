import type { Point } from "@/lib/rules/geometry";
import type { KnownPlace } from "@/lib/rules/records";

export const coordinatesText = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
export const whereText = (spot: Point & { address: string | null }): string => spot.address ?? coordinatesText(spot);
export const placeText = (place: KnownPlace): string => place.name ?? whereText(place);
export const dotted = (...parts: (string | null | false | undefined)[]): string => parts.filter(Boolean).join(" · ");
