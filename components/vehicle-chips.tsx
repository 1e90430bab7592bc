import type { ReactElement } from "react";

import { useVehicles } from "@/hooks/core/use-overview";

import { Chip, ChipStrip } from "./ui/chip";

interface Props {
  chosenId: string | undefined;
  onChoose(id: string): void;
}

/** Which vehicle the button below will park. With only one there is nothing to choose. */
export function VehicleChips({ chosenId, onChoose }: Props): ReactElement | null {
  const vehicles = useVehicles();
  if (vehicles.length < 2) return null;
  return (
    <ChipStrip>
      {vehicles.map(({ id, name }) => (
        <Chip key={id} icon="directions-car" label={name} isChosen={id === chosenId} onPress={() => onChoose(id)} />
      ))}
    </ChipStrip>
  );
}
