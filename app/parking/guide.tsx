import type { ReactElement } from "react";
import { View } from "react-native";

import { GuideReadout } from "@/components/guide/guide-readout";
import { LocationNotice } from "@/components/location-notice";
import { MapPanel } from "@/components/map/map-panel";
import { parkingPin } from "@/components/map/pins";
import { noteFromText } from "@/components/parking/details-fields";
import { PhotoStrip } from "@/components/parking/photo-strip";
import { Screen, UnderMap } from "@/components/screen";
import { TimerStatus } from "@/components/timer/timer-status";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { WithSession } from "@/components/with-session";
import type { Routes } from "@/constants/routes";
import { useOtherApps } from "@/hooks/core/use-other-apps";
import { useParking } from "@/hooks/core/use-overview";
import { useEndParking } from "@/hooks/history/use-leaving";
import { useVehicleOf, type SessionDetails } from "@/hooks/parking/use-session";
import { useStayAwake } from "@/hooks/parking/use-stay-awake";
import { whereText } from "@/lib/format";
import { ZOOM } from "@/lib/rules/map-view";
import { destinationOf } from "@/lib/rules/spots";
import { t } from "@/lib/strings";

const SHORT_NOTE = 20;

function Guide({ session, photos, place }: SessionDetails): ReactElement {
  useStayAwake();
  const vehicle = useVehicleOf(session);
  const parking = useParking(session.id);
  const end = useEndParking(session.id);
  const [to, pin] = [destinationOf(session), parkingPin(session, vehicle)];
  const { openMapApp } = useOtherApps();
  // An old visit's note told of that day's bay.
  const note = parking && session.note;
  const noteFrom = noteFromText(session);

  const footer = (
    <ButtonRow>
      <Button
        kind="secondary"
        icon="directions-walk"
        label={t("parking.mapApp")}
        disabled={!to}
        onPress={() => openMapApp(to!)}
        className="grow"
      />
      {parking && <Button label={t("parking.end")} onPress={end} className="grow" />}
    </ButtonRow>
  );
  return (
    <Screen
      isFilled
      title={parking?.vehicle.name ?? place?.name ?? t("visit.directions")}
      subtitle={whereText(session)}
      footer={footer}
    >
      <MapPanel
        followsUser
        className="flex-1"
        pins={pin ? [pin] : []}
        focus={to ? [to] : []}
        lineTo={to ?? undefined}
        maxZoom={ZOOM.closeUp}
      ></MapPanel>
      <UnderMap>
        {to && <GuideReadout session={{ ...session, ...to }} />}
        {parking && <TimerStatus parking={parking} />}
        <LocationNotice />
        {(note || place?.note || photos.length > 0) && (
          <Card className="flex-row flex-wrap items-center gap-3 p-3">
            {(note || place?.note) && (
              <View className="shrink grow basis-[10rem] gap-1 px-1">
                {note && <Text variant={note.length <= SHORT_NOTE ? "title" : "heading"}>{note}</Text>}
                {note && noteFrom && (
                  <Text variant="secondary" tone="caution">
                    {noteFrom}
                  </Text>
                )}
                {place?.note && <Text tone="quiet">{place.note}</Text>}
              </View>
            )}
            <PhotoStrip photos={photos} />
          </Card>
        )}
      </UnderMap>
    </Screen>
  );
}

export function GuideScreen({ id }: Routes["Guide"]): ReactElement {
  return (
    <WithSession id={id} title={t("guide.title")}>
      {(details) => <Guide {...details} />}
    </WithSession>
  );
}
