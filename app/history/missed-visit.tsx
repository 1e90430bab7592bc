import type { ReactElement } from "react";

import { MomentField } from "@/components/history/moment-field";
import { Pending } from "@/components/load-states";
import { CostFields } from "@/components/parking/cost-fields";
import { TypeChips } from "@/components/parking/details-fields";
import { GoneScreen, Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import type { Routes } from "@/constants/routes";
import { useVehicles } from "@/hooks/core/use-overview";
import { useMissedVisitForm } from "@/hooks/history/use-missed-visit";
import { usePlace } from "@/hooks/history/use-places";
import { dotted, placeText, zoneText } from "@/lib/format";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

function MissedVisit({ place }: { place: KnownPlace }): ReactElement {
  const { values, set, end, timeZone, errors, save } = useMissedVisitForm(place);
  const vehicles = useVehicles();
  return (
    <Screen
      title={t("missed.title")}
      subtitle={dotted(placeText(place), zoneText(timeZone))}
      footer={<Button icon="check" label={t("action.save")} onPress={save} />}
    >
      <MomentField label={t("visit.started")} value={values.start} onChange={(start) => set({ start })} />
      <MomentField label={t("visit.ended")} value={end} error={errors.stay} onChange={(left) => set({ end: left })} />
      <CostFields values={values} error={errors.cost} set={set} choose={set} />
      <TypeChips type={values.type} onChange={(type) => set({ type })} />
      {vehicles.length > 1 && (
        <ChipGroup label={t("visit.vehicle")}>
          {vehicles.map(({ id, name }) => (
            <Chip key={id} label={name} isChosen={id === values.vehicleId} onPress={() => set({ vehicleId: id })} />
          ))}
        </ChipGroup>
      )}
    </Screen>
  );
}

export function MissedVisitScreen({ placeId }: Routes["MissedVisit"]): ReactElement {
  const query = usePlace(placeId);
  if (query.data) return <MissedVisit place={query.data} />;
  if (query.data === null) return <GoneScreen title={t("missed.title")} reason={t("error.placeGone")} />;
  return (
    <Screen title={t("missed.title")}>
      <Pending {...query} />
    </Screen>
  );
}
