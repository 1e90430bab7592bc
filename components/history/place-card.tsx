import type { ReactElement } from "react";

import { TYPE_ICONS } from "@/components/parking-type";
import { Badge, Card, CardHead } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { routes } from "@/hooks/core/routes";
import { useUnits } from "@/hooks/core/use-overview";
import type { ShownPlace } from "@/lib/db/places";
import { dateText, distanceText, dotted, placeSubtitle, placeText } from "@/lib/format";
import { placePriceText, quoteText } from "@/lib/format/place-prices";
import { distanceM, type Point } from "@/lib/rules/geometry";
import type { StayName } from "@/lib/rules/rates";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

export const lastVisitText = ({ lastVisitAt, lastVisitZone }: KnownPlace): string | null =>
  lastVisitAt === null ? null : dateText(lastVisitAt, lastVisitZone ?? "UTC");

interface Props {
  place: ShownPlace;
  origin: Point | null;
  /** The stay that the list compares prices for, if it does. */
  stay: StayName | null;
}

export function PlaceCard({ place, origin, stay }: Props): ReactElement {
  const units = useUnits();
  const [lastVisit, price] = [lastVisitText(place), stay ? quoteText(place, stay) : placePriceText(place)];
  const details = dotted(placeSubtitle(place), lastVisit && t("place.last", { date: lastVisit }));
  return (
    <Card className="mb-1.5">
      <Touch testID="place-row" onPress={() => routes.open("Place", { id: place.id })} className="gap-1 px-3 py-2.5">
        <CardHead
          tile={<IconTile name={place.pinned ? "push-pin" : TYPE_ICONS[place.usualType ?? "other"]} />}
          label={dotted(
            place.pinned && t("place.pinned"),
            place.visitCount ? t("history.count", { count: place.visitCount }) : t("place.unvisited"),
          )}
          title={placeText(place)}
          aside={origin && <Badge label={distanceText(distanceM(origin, place), units)} tone="ink" />}
        />
        {price && <Text variant="control">{price}</Text>}
        {!price && stay && (
          <Text variant="secondary" tone="caution">
            {t(`price.none.${stay}`)}
          </Text>
        )}
        {details !== "" && (
          <Text variant="secondary" tone="quiet" numberOfLines={2}>
            {details}
          </Text>
        )}
      </Touch>
    </Card>
  );
}
