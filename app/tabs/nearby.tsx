import type { ReactElement } from "react";

import { LiveDistance, TimeParked } from "@/components/live-figures";
import { LocationNotice } from "@/components/location-notice";
import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { EmptyState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { VehicleTile } from "@/components/vehicle-tile";
import { routes } from "@/hooks/core/routes";
import { useNearbyParkings } from "@/hooks/parking/use-nearby";
import type { Parking } from "@/lib/db/sessions";
import { dotted } from "@/lib/format";
import { levelText } from "@/lib/rules/levels";
import { destinationOf } from "@/lib/rules/spots";
import { t } from "@/lib/strings";

function NearbyRow({ session, vehicle }: Parking): ReactElement {
  const to = destinationOf(session);
  const level = session.level && t("level.named", { level: levelText(session.level) });
  const clues = dotted(level, !to && t("parking.noPosition"), to?.kind === "entrance" && t("guide.toEntrance"));
  return (
    <Row
      testID="nearby-row"
      tile={<VehicleTile color={vehicle.color} />}
      title={vehicle.name}
      detail={
        <>
          {clues !== "" && <Text variant="control">{`${clues}\n`}</Text>}
          <TimeParked since={session.startedAt} />
        </>
      }
      aside={to && <LiveDistance to={to} className="max-w-[42%] text-right" />}
      onPress={() => routes.open("Guide", { id: session.id })}
    />
  );
}

export function NearbyScreen(): ReactElement {
  const { parkings, isByDistance } = useNearbyParkings();
  return (
    <Screen isTab title={t("tab.Nearby")}>
      {parkings.length === 0 ? (
        <EmptyState icon="near-me" title={t("nearby.emptyTitle")} body={t("nearby.emptyBody")}>
          <Button label={t("action.goHome")} onPress={routes.home} />
        </EmptyState>
      ) : (
        <>
          <RowGroup>
            {parkings.map((parking) => (
              <NearbyRow key={parking.session.id} {...parking} />
            ))}
          </RowGroup>
          {!isByDistance && <Notice text={t("nearby.unsorted")} />}
          <LocationNotice isBrief />
        </>
      )}
    </Screen>
  );
}
