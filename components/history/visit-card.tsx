import { memo, type ReactElement } from "react";

import { TYPE_ICONS } from "@/components/parking-type";
import { Button } from "@/components/ui/button";
import { Badge, Card, CardFoot, CardHead } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import type { Visit } from "@/lib/db/history";
import { clockText, dayText, dotted, priceText, stayText, visitSubtitle, visitTitle } from "@/lib/format";
import { priceOf } from "@/lib/rules/money";
import { t } from "@/lib/strings";

interface Props {
  visit: Visit;
  vehicleName: string | undefined;
  onOpen(visit: Visit): void;
  onReuse(visit: Visit): void;
}

export const VisitCard = memo(function VisitCard({ visit, vehicleName, onOpen, onReuse }: Props): ReactElement {
  const { startedAt, timeZone } = visit;
  const price = priceOf(visit);
  const title = visitTitle(visit);
  return (
    <Card>
      <Touch testID="history-row" onPress={() => onOpen(visit)} className="gap-2 px-4 pb-2.5 pt-3.5">
        <CardHead
          tile={<IconTile name={TYPE_ICONS[visit.type]} />}
          label={dayText(startedAt, timeZone)}
          title={title}
          aside={<Badge label={t(`type.${visit.type}`)} />}
        />
        <Text variant="secondary" tone="quiet" numberOfLines={3}>
          {visitSubtitle(visit)?.concat("\n")}
          {dotted(clockText(startedAt, timeZone), stayText(startedAt, visit.endedAt!), vehicleName)}
        </Text>
        {visit.note && (
          <Text variant="secondary" numberOfLines={1}>
            {visit.note}
          </Text>
        )}
      </Touch>
      <CardFoot>
        <Text variant={price ? "strong" : "secondary"} tone={price ? "ink" : "quiet"}>
          {price ? priceText(price) : t("visit.noCost")}
        </Text>
        <Button
          kind="link"
          label={t("visit.reuseShort")}
          aria-label={t("home.reuse", { place: title })}
          onPress={() => onReuse(visit)}
          className="-mr-2"
        />
      </CardFoot>
    </Card>
  );
});
