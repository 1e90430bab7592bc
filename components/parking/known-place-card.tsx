import type { ReactElement } from "react";

import { Card, CardHead } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/core/use-app";
import type { DetailsForm } from "@/hooks/parking/use-session-form";
import { amountText, placePriceText, placeText } from "@/lib/format";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

interface Props {
  place: KnownPlace;
  lastNote: string | null;
  form: DetailsForm;
}

/** What the app remembers of this place. It only offers: the kerb beside a garage is not the garage. */
export function KnownPlaceCard({ place, lastNote, form: { values, set } }: Props): ReactElement {
  const { decimalMark } = useApp().regional;
  const { usualType, lastCents, currency } = place;
  const price = placePriceText(place, lastCents);
  const fills = [
    usualType &&
      values.type !== usualType && { label: t("parking.fillType", { type: t(`type.${usualType}`) }), type: usualType },
    price &&
      !values.cost && {
        label: t("parking.fillPrice", { price }),
        cost: amountText(lastCents, decimalMark, currency),
        currency: currency!,
      },
    lastNote && !values.note && { label: t("parking.fillNote", { note: lastNote }), note: lastNote },
  ].flatMap((fill) => fill || []);
  return (
    <Card className="gap-3 p-4">
      <CardHead tile={<IconTile name="history" />} label={t("parking.known")} title={placeText(place)} />
      {place.note && <Text>{place.note}</Text>}
      {fills.length > 0 && (
        <ChipGroup>
          {fills.map(({ label, ...changes }) => (
            <Chip key={label} icon="add" label={label} onPress={() => set(changes)} className="max-w-full" />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
