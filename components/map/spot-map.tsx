import type { ReactElement, ReactNode } from "react";

import { ZOOM } from "@/lib/rules/map-view";

import { MapPanel } from "./map-panel";
import type { MapEvents, MapPin } from "./map-surface.types";

/** A small map of one spot, for a page that scrolls. */
export function SpotMap({
  pin,
  ...rest
}: { pin: MapPin; children?: ReactNode } & Pick<MapEvents, "onPinDrop">): ReactElement {
  return (
    <MapPanel
      isFixed
      pins={[pin]}
      focus={[pin]}
      maxZoom={ZOOM.closeUp}
      className="h-40 rounded-card border border-line"
      {...rest}
    />
  );
}
