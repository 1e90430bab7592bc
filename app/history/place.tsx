import { useState, type ReactElement } from "react";

import { MergeSheet } from "@/components/history/merge-sheet";
import { lastVisitText } from "@/components/history/place-card";
import { ReuseBar } from "@/components/history/reuse-bar";
import { VisitList } from "@/components/history/visit-list";
import { Pending } from "@/components/load-states";
import { placePin } from "@/components/map/pins";
import { SpotMap } from "@/components/map/spot-map";
import { GoneScreen, Screen } from "@/components/screen";
import { IconButton } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Fact, Row, RowGroup } from "@/components/ui/row";
import type { Routes } from "@/constants/routes";
import { routes } from "@/hooks/core/routes";
import { useTotals, useVisits } from "@/hooks/history/use-history";
import { usePlace, usePlaceCommands, usePlaceForm } from "@/hooks/history/use-places";
import { usePark } from "@/hooks/parking/use-park";
import { countText, placePriceText, placeText, spanText } from "@/lib/format";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

function PlaceDetails({ place }: { place: KnownPlace }): ReactElement {
  const { values, set, errors } = usePlaceForm(place);
  const [isMerging, setIsMerging] = useState(false);
  const { forget } = usePlaceCommands(place);
  const figures = [
    ["visits", countText(place.visitCount)],
    ["lastVisit", lastVisitText(place)],
    ["usualStay", place.usualStayMs !== null && spanText(place.usualStayMs)],
    ["lastPrice", placePriceText(place, place.lastCents)],
    ["usualPrice", placePriceText(place, place.usualCents)],
  ] as const;
  return (
    <>
      <SpotMap pin={placePin(place)} />
      <RowGroup>
        {figures.map(([name, value]) =>
          value ? <Fact key={name} label={t(`place.${name}`)} value={value} testID={`place-${name}`} /> : null,
        )}
      </RowGroup>
      <Field
        label={t("place.name")}
        placeholder={t("place.nameHint")}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <Field
        multiline
        label={t("place.note")}
        placeholder={t("place.noteHint")}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
      <RowGroup>
        <Row
          icon="more-time"
          title={t("missed.title")}
          onPress={() => routes.open("MissedVisit", { placeId: place.id })}
        />
        <Row icon="merge-type" title={t("place.merge")} onPress={() => setIsMerging(true)} />
        <Row icon="delete-outline" tone="danger" title={t("place.forget")} onPress={forget} />
      </RowGroup>
      {isMerging && <MergeSheet place={place} onClose={() => setIsMerging(false)} />}
    </>
  );
}

function Place({ place }: { place: KnownPlace }): ReactElement {
  const filter = { placeId: place.id };
  const visits = useVisits(filter);
  const { againAtPlace } = usePark();
  const { togglePin } = usePlaceCommands(place);
  return (
    <Screen
      isFilled
      title={placeText(place)}
      subtitle={place.name && place.address}
      aside={<IconButton icon="push-pin" label={t("place.pin")} isChosen={place.pinned} onPress={togglePin} />}
      footer={
        <ReuseBar
          originalId={visits.visits?.[0]?.vehicleId}
          onReuse={(vehicleId) => againAtPlace(place.id, vehicleId)}
        />
      }
    >
      <VisitList {...visits} totals={useTotals(filter).data} header={<PlaceDetails place={place} />} />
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
