import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { MapPanel } from "@/components/map/map-panel";
import { placePin } from "@/components/map/pins";
import { Button, ButtonRow } from "@/components/ui/button";
import { routes } from "@/hooks/core/routes";
import { usePlaces } from "@/hooks/history/use-places";
import type { Bounds } from "@/lib/rules/geometry";
import { boundsOf, spreadOut, ZOOM, type MapView, type Size } from "@/lib/rules/map-view";
import { t } from "@/lib/strings";

const MOST_PINS = 100;
const PIN_ROOM = { width: 64, height: 36 };

export function PlacesMap({ search, onList }: { search: string; onList(cheapestWithin?: Bounds): void }): ReactElement {
  const [seen, setSeen] = useState<{ view: MapView; size: Size } | null>(null);
  const within = seen && boundsOf(seen.view, seen.size);
  const places = usePlaces({ order: "used", search, within, limit: MOST_PINS }).data ?? [];
  const [favourite] = usePlaces({ order: "used", search, limit: 1 }).data ?? [];
  return (
    <>
      <MapPanel
        className="flex-1"
        // A search frames its best match. Otherwise the map opens where the user is.
        focus={search && favourite ? [favourite] : []}
        maxZoom={ZOOM.district}
        pins={seen ? spreadOut(places, seen.view, PIN_ROOM).map(placePin) : []}
        onViewChange={(view, size) => setSeen({ view, size })}
        onPinPress={(id) => routes.open("Place", { id })}
      />
      <View className="border-t border-line px-4 py-2.5">
        <ButtonRow>
          <Button kind="secondary" icon="list" label={t("places.list")} onPress={() => onList()} />
          <Button label={t("places.cheapestHere")} onPress={() => onList(within ?? undefined)} className="grow" />
        </ButtonRow>
      </View>
    </>
  );
}
