import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

import { LocationNotice } from "@/components/location-notice";
import { MapPanel } from "@/components/map/map-panel";
import { Screen, UnderMap } from "@/components/screen";
import { Button, IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Routes } from "@/constants/routes";
import { routes } from "@/hooks/core/routes";
import { useParking } from "@/hooks/core/use-overview";
import type { MapCamera } from "@/hooks/map/use-map-camera";
import { usePark } from "@/hooks/parking/use-park";
import { useSessionCommands } from "@/hooks/parking/use-session";
import { coordinatesText } from "@/lib/format";
import { pointAt, ZOOM, type MapView } from "@/lib/rules/map-view";
import { destinationOf, spotOnMap } from "@/lib/rules/spots";
import { t } from "@/lib/strings";

const STEP_PT = 12;
const NUDGES = [
  { way: "west", x: -STEP_PT, y: 0 },
  { way: "north", x: 0, y: -STEP_PT },
  { way: "south", x: 0, y: STEP_PT },
  { way: "east", x: STEP_PT, y: 0 },
] as const;

function Crosshair(): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="absolute h-0.5 w-14 bg-ink" />
      <View className="absolute h-14 w-0.5 bg-ink" />
      <View className="h-9 w-9 rounded-full border-4 border-fill" />
    </View>
  );
}

export function MarkScreen({ id, vehicleId }: Routes["Mark"]): ReactElement {
  const map = useRef<Pick<MapCamera, "moveTo">>(null);
  const [spot, setSpot] = useState<MapView | null>(null);
  const parking = useParking(id);
  const park = usePark();
  const destination = parking && destinationOf(parking.session);
  const { movePinTo } = useSessionCommands(id ?? "");

  const footer = (
    <>
      <View className="flex-row gap-2">
        {NUDGES.map(({ way, ...step }) => (
          <IconButton
            key={way}
            repeats
            icon={way}
            label={t(`map.${way}`)}
            onPress={() => map.current?.moveTo((view) => ({ ...view, ...pointAt(step, view) }))}
            className="flex-1"
          />
        ))}
      </View>
      <Button
        icon="check"
        label={t("mark.confirm")}
        disabled={!spot}
        onPress={() =>
          id ? movePinTo(spotOnMap(spot!, spot!), routes.back) : park.at(spotOnMap(spot!, spot!), { vehicleId })
        }
      />
    </>
  );
  return (
    <Screen isFilled title={t("mark.title")} subtitle={spot && coordinatesText(spot)} footer={footer}>
      <MapPanel
        ref={map}
        className="flex-1"
        focus={destination ? [destination] : []}
        maxZoom={ZOOM.closeUp}
        onViewChange={setSpot}
        onTap={(point) => map.current?.moveTo((view) => ({ ...view, ...point }))}
      >
        <Crosshair />
      </MapPanel>
      <UnderMap>
        {!id && <LocationNotice />}
        <Text variant="secondary" tone="quiet">
          {t("mark.hint")}
        </Text>
      </UnderMap>
    </Screen>
  );
}
