import type { ReactElement } from "react";
import { View } from "react-native";

import { Countdown, LiveDistance, TimeParked } from "@/components/live-figures";
import { Button } from "@/components/ui/button";
import { Card, CardFoot, CardHead } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { VehicleTile } from "@/components/vehicle-tile";
import { useRoutes } from "@/hooks/core/use-routes";
import { useSessionCommands } from "@/hooks/parking/use-session";
import type { Parking } from "@/lib/db/sessions";
import { whereText } from "@/lib/format";
import { t } from "@/lib/strings";

export function ParkingCard({ session, vehicle, timer }: Parking): ReactElement {
  const { id } = session;
  const routes = useRoutes();
  const { end } = useSessionCommands(id);
  return (
    <Card>
      <Touch
        testID="active-card"
        accessibilityHint={t("parking.open")}
        onPress={() => routes.open("Parking", { id })}
        className="gap-2 px-4 pb-2.5 pt-3.5"
      >
        <CardHead
          tile={<VehicleTile color={vehicle.color} />}
          label={vehicle.name}
          title={whereText(session)}
          aside={<LiveDistance to={session} testID="active-distance" />}
        />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary" tone="quiet">
            <TimeParked since={session.startedAt} />
          </Text>
          {timer && <Countdown timer={timer} />}
        </View>
      </Touch>
      <CardFoot>
        <Button kind="quiet" label={t("parking.end")} onPress={end} className="-ml-2" />
        <Button
          kind="tinted"
          icon="navigation"
          label={t("parking.guide")}
          onPress={() => routes.open("Guide", { id })}
          className="my-2"
        />
      </CardFoot>
    </Card>
  );
}
