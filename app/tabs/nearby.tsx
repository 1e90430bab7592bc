import type { ReactElement } from "react";

import { LiveDistance, TimeParked } from "@/components/live-figures";
import { LocationNotice } from "@/components/location-notice";
import { Screen } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { EmptyState } from "@/components/ui/states";
import { VehicleTile } from "@/components/vehicle-tile";
import { routes } from "@/hooks/core/routes";
import { useNearbyParkings } from "@/hooks/parking/use-nearby";
import { destinationOf } from "@/lib/rules/spots";
import { t } from "@/lib/strings";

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
            {parkings.map(({ session, vehicle }) => (
              <Row
                key={session.id}
                testID="nearby-row"
                tile={<VehicleTile color={vehicle.color} />}
                title={vehicle.name}
                detail={<TimeParked since={session.startedAt} />}
                aside={destinationOf(session) && <LiveDistance to={destinationOf(session)!} />}
                onPress={() => routes.open("Guide", { id: session.id })}
              />
            ))}
          </RowGroup>
          {!isByDistance && <Notice text={t("nearby.unsorted")} />}
          <LocationNotice />
        </>
      )}
    </Screen>
  );
}
