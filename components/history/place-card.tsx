import type { ReactElement } from "react";

import { TYPE_ICONS } from "@/components/parking-type";
import { Badge, Card, CardHead } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { routes } from "@/hooks/core/routes";
import { useUnits } from "@/hooks/core/use-overview";
import { dateText, distanceText, dotted, placePriceText, placeText } from "@/lib/format";
import { distanceM, type Point } from "@/lib/rules/geometry";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

export const lastVisitText = ({ lastVisitAt, lastVisitZone }: KnownPlace): string | null =>
  lastVisitAt === null ? null : dateText(lastVisitAt, lastVisitZone ?? "UTC");

export function PlaceCard({ place, origin }: { place: KnownPlace; origin: Point | null }): ReactElement {
  const units = useUnits();
  const price = placePriceText(place, place.usualCents);
  const lastVisit = lastVisitText(place);
  return (
    <Card className="mb-2.5">
      <Touch testID="place-row" onPress={() => routes.open("Place", { id: place.id })} className="gap-2 px-4 py-3.5">
        <CardHead
          tile={<IconTile name={place.pinned ? "push-pin" : TYPE_ICONS[place.usualType ?? "other"]} />}
          label={dotted(place.pinned && t("place.pinned"), t("history.count", { count: place.visitCount }))}
          title={placeText(place)}
          aside={price && <Badge label={price} tone="ink" />}
        />
        <Text variant="secondary" tone="quiet" numberOfLines={3}>
          {place.name && place.address && `${place.address}\n`}
          {dotted(
            origin && distanceText(distanceM(origin, place), units),
            lastVisit && t("place.last", { date: lastVisit }),
          )}
        </Text>
      </Touch>
    </Card>
  );
}
