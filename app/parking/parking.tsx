import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";

import { Countdown, TimeParked } from "@/components/live-figures";
import { vehiclePin } from "@/components/map/pins";
import { SpotMap } from "@/components/map/spot-map";
import { DetailsFields } from "@/components/parking/details-fields";
import { KnownPlaceCard } from "@/components/parking/known-place-card";
import { PhotoField } from "@/components/parking/photo-field";
import { RemindersDeniedNotice } from "@/components/parking/reminders-denied-notice";
import { accuracyText, FarFromSpotNotice, RoughSpotNotice } from "@/components/parking/spot-notices";
import { TimerSheet } from "@/components/parking/timer-sheet";
import { GoneScreen, Screen } from "@/components/screen";
import { Button, ButtonRow } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row, RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { Routes } from "@/constants/routes";
import { useOtherApps } from "@/hooks/core/use-other-apps";
import { useParking, useUnits } from "@/hooks/core/use-overview";
import { useRoutes } from "@/hooks/core/use-routes";
import { useSessionCommands, useSessionDetails } from "@/hooks/parking/use-session";
import { useDetailsForm } from "@/hooks/parking/use-session-form";
import type { Parking } from "@/lib/db/sessions";
import { coordinatesText } from "@/lib/format";
import { t } from "@/lib/strings";

function ActiveParking({ parking, isReused }: { parking: Parking; isReused?: boolean }): ReactElement {
  const { session, vehicle, timer } = parking;
  const { id } = session;
  const [isTimerOpen, setIsTimerOpen] = useState(false);
  const details = useSessionDetails(id).data;
  const form = useDetailsForm(session);
  const { end, movePinTo } = useSessionCommands(id);
  const { openMapApp } = useOtherApps();
  const { open, back } = useRoutes();
  const units = useUnits();
  // The saved spot answers the tap, and the form follows a frame later.
  const isSpotShown = useDeferredValue(true, false);

  const footer = (
    <ButtonRow>
      <Button
        kind="secondary"
        icon="navigation"
        label={t("parking.guide")}
        onPress={() => open("Guide", { id })}
        className="grow"
      />
      <Button
        icon="check"
        label={t("action.save")}
        onPress={async () => (await form.submit()) && back()}
        className="grow"
      />
    </ButtonRow>
  );
  return (
    <Screen title={vehicle.name} subtitle={<TimeParked since={session.startedAt} />} footer={footer}>
      <View className="gap-2">
        <SpotMap pin={vehiclePin(session, vehicle)} onPinDrop={movePinTo}>
          <Chip
            icon="edit-location-alt"
            label={t("parking.adjust")}
            onPress={() => open("Mark", { id })}
            className="absolute right-2 top-2"
          />
        </SpotMap>
        <View testID="parking-spot" className="px-1">
          {session.address && <Text variant="heading">{session.address}</Text>}
          <Text selectable testID="coordinates" variant={session.address ? "body" : "heading"}>
            {coordinatesText(session)}
          </Text>
          <Text variant="secondary" tone="quiet">
            {accuracyText(session, units)} · {t("parking.dragHint")}
          </Text>
        </View>
      </View>
      <RoughSpotNotice session={session} />
      {isReused && <FarFromSpotNotice session={session} />}
      {isSpotShown && (
        <>
          {details?.place && <KnownPlaceCard place={details.place} lastNote={details.lastNoteAtPlace} form={form} />}
          <DetailsFields session={session} form={form} />
          <PhotoField sessionId={id} photos={details?.photos ?? []} />
          <RowGroup>
            <Row
              icon="timer"
              title={t("timer.title")}
              detail={timer ? <Countdown timer={timer} /> : t("timer.none")}
              onPress={() => setIsTimerOpen(true)}
            />
            <Row icon="directions-walk" title={t("parking.mapApp")} onPress={() => openMapApp(session)} />
            <Row
              icon="logout"
              tone="danger"
              title={t("parking.end")}
              onPress={async () => (await form.submit()) && end()}
            />
          </RowGroup>
          {timer && <RemindersDeniedNotice />}
        </>
      )}
      {isTimerOpen && <TimerSheet parking={parking} onClose={() => setIsTimerOpen(false)} />}
    </Screen>
  );
}

export function ParkingScreen({ id, isReused }: Routes["Parking"]): ReactElement {
  const parking = useParking(id);
  return parking ? (
    <ActiveParking parking={parking} isReused={isReused} />
  ) : (
    <GoneScreen title={t("parking.title")} reason={t("error.parkingEnded")} />
  );
}
