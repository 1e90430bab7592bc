import type { ReactElement } from "react";

import { PlaceDetails } from "@/components/history/place-details";
import { ReuseBar } from "@/components/history/reuse-bar";
import { VisitList } from "@/components/history/visit-list";
import { Pending } from "@/components/load-states";
import { GoneScreen, Screen } from "@/components/screen";
import { IconButton } from "@/components/ui/button";
import type { Routes } from "@/constants/routes";
import { useIsShowing } from "@/hooks/core/use-app";
import { useTotals, useVisits } from "@/hooks/history/use-history";
import { usePlace, usePlaceCommands } from "@/hooks/history/use-places";
import { usePark } from "@/hooks/parking/use-park";
import type { ShownPlace } from "@/lib/db/places";
import { placeSubtitle, placeText } from "@/lib/format";
import { t } from "@/lib/strings";

function Place({ place }: { place: ShownPlace }): ReactElement {
  const filter = { placeId: place.id };
  const visits = useVisits(filter);
  const { againAtPlace } = usePark();
  const { togglePin } = usePlaceCommands(place);
  // The list outlasts a look at a visit, while the form is closed on leaving, as on any screen.
  const header = <PlaceDetails key={String(useIsShowing())} place={place} />;
  return (
    <Screen
      isFilled
      title={placeText(place)}
      subtitle={placeSubtitle(place)}
      aside={<IconButton icon="push-pin" label={t("place.pin")} isChosen={place.pinned} onPress={togglePin} />}
      footer={
        <ReuseBar
          isFirstTime={place.visitCount === 0}
          originalId={visits.visits?.[0]?.vehicleId}
          onReuse={(vehicleId) => againAtPlace(place.id, vehicleId)}
        />
      }
    >
      <VisitList {...visits} totals={useTotals(filter).data} header={header} />
    </Screen>
  );
}

export function PlaceScreen({ id }: Routes["Place"]): ReactElement {
  const { data, error, refetch } = usePlace(id);
  if (data) return <Place key={data.id} place={data} />;
  if (data === null) return <GoneScreen title={t("place.title")} reason={t("error.placeGone")} />;
  return (
    <Screen title={t("place.title")}>
      <Pending error={error} refetch={refetch} />
    </Screen>
  );
}
