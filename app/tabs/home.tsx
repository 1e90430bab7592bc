import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapPanel } from "@/components/map/map-panel";
import { vehiclePin } from "@/components/map/pins";
import { ParkPanel } from "@/components/parking/park-panel";
import { VehiclePicker } from "@/components/parking/vehicle-picker";
import { Welcome } from "@/components/parking/welcome";
import { useChosenVehicle, useParkings } from "@/hooks/core/use-overview";
import { useRoutes } from "@/hooks/core/use-routes";
import { usePark } from "@/hooks/parking/use-park";
import { useChangeSettings } from "@/hooks/settings/use-change-settings";
import type { Point } from "@/lib/rules/geometry";

const PICKER_HEIGHT = 44;

export function HomeScreen(): ReactElement {
  const [vehicle, parkings] = [useChosenVehicle(), useParkings()];
  const [unconfirmed, setUnconfirmed] = useState<Point | null>(null);
  const { byHand } = usePark();
  const { open } = useRoutes();
  const insets = useSafeAreaInsets();
  const change = useChangeSettings();
  const parking = parkings.find((each) => each.vehicle.id === vehicle?.id);
  const pins = parkings.map((each) => vehiclePin(each.session, each.vehicle));
  if (unconfirmed && vehicle) pins.push(vehiclePin({ ...unconfirmed, id: "unconfirmed" }, vehicle));

  async function placePin(point: Point): Promise<void> {
    setUnconfirmed(point);
    await byHand(point);
    setUnconfirmed(null);
  }
  function pressPin(id: string): void {
    const pressed = parkings.find(({ session }) => session.id === id);
    if (pressed === parking) open("Parking", { id });
    else if (pressed) change({ chosenVehicleId: pressed.vehicle.id });
  }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <MapPanel
        followsUser
        offersSource={vehicle !== null}
        className="flex-1"
        coveredTop={insets.top + PICKER_HEIGHT}
        pins={pins}
        focus={parking ? [parking.session] : []}
        onLongPress={vehicle ? placePin : undefined}
        onPinPress={pressPin}
      >
        {vehicle && <VehiclePicker chosen={vehicle} />}
      </MapPanel>
      {vehicle ? <ParkPanel parking={parking} /> : <Welcome />}
    </KeyboardAvoidingView>
  );
}
