import { useState, type ReactElement } from "react";

import { SearchField } from "@/components/ui/field";
import { Row, RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useUnits } from "@/hooks/core/use-overview";
import { usePlaces } from "@/hooks/history/use-places";
import type { ShownPlace } from "@/lib/db/places";
import { distanceText, dotted, placeText } from "@/lib/format";
import { distanceM, pointOf, type Point } from "@/lib/rules/geometry";
import { t } from "@/lib/strings";

const SHOWN = 12;

interface Props {
  /** With none, the most used come first. */
  near: Point | null;
  exceptId: string | null;
  onChoose(place: ShownPlace): void;
}

/** The nearest places, and a search for the rest. */
export function PlaceChooser({ near, exceptId, onChoose }: Props): ReactElement {
  const units = useUnits();
  const [search, setSearch] = useState("");
  const places = usePlaces({ order: "nearest", origin: near && pointOf(near), search, limit: SHOWN }).data?.filter(
    ({ id }) => id !== exceptId,
  );
  return (
    <>
      <SearchField value={search} onChange={setSearch} />
      {places?.length ? (
        <RowGroup>
          {places.map((place) => (
            <Row
              key={place.id}
              testID="place-choice"
              title={placeText(place)}
              detail={dotted(
                near && distanceText(distanceM(near, place), units),
                t("history.count", { count: place.visitCount }),
              )}
              onPress={() => onChoose(place)}
            />
          ))}
        </RowGroup>
      ) : (
        places && <Text tone="quiet">{t("place.noOthers")}</Text>
      )}
    </>
  );
}
