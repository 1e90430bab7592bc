import type { ReactElement } from "react";

import { ChipGroup } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Touch } from "@/components/ui/touch";
import { VehicleTile } from "@/components/vehicle-tile";
import type { VehicleForm } from "@/hooks/settings/use-vehicle-form";
import { t } from "@/lib/strings";
import { vehiclePaints } from "@/theme.config";

const PAINTS = Object.entries(vehiclePaints) as [keyof typeof vehiclePaints, string][];

export function VehicleFields({ form: { values, set, errors } }: { form: VehicleForm }): ReactElement {
  return (
    <>
      <Field label={t("vehicle.name")} value={values.name} error={errors.name} onChangeText={(name) => set({ name })} />
      <Field
        label={t("vehicle.plate")}
        value={values.plate}
        error={errors.plate}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(plate) => set({ plate })}
      />
      <ChipGroup label={t("vehicle.colour")}>
        {PAINTS.map(([name, color]) => (
          <Touch
            key={name}
            aria-label={t(`paint.${name}`)}
            isChosen={color === values.color}
            onPress={() => set({ color })}
          >
            <VehicleTile color={color} size={52} icon={color === values.color ? "check" : null} />
          </Touch>
        ))}
      </ChipGroup>
    </>
  );
}
