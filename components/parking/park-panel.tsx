import type { ReactElement } from "react";
import { View } from "react-native";

import { LocationNotice } from "@/components/location-notice";
import { TYPE_ICONS } from "@/components/parking-type";
import { AlertText } from "@/components/ui/alert";
import { Button, IconButton } from "@/components/ui/button";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { Notice, NoticeAction } from "@/components/ui/notice";
import { Spinner } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useOverview, useUnits } from "@/hooks/core/use-overview";
import { useRoutes } from "@/hooks/core/use-routes";
import { useTapGuard } from "@/hooks/core/use-tap-guard";
import { useSuggestedPlaces } from "@/hooks/history/use-places";
import { usePark, useParkHere, type ParkHere } from "@/hooks/parking/use-park";
import { useChangeSettings } from "@/hooks/settings/use-change-settings";
import type { Parking } from "@/lib/db/sessions";
import { distanceText, placeText } from "@/lib/format";
import type { Fix } from "@/lib/rules/fix-choice";
import { t } from "@/lib/strings";

import { HomePanel } from "./home-panel";
import { ParkingCard } from "./parking-card";
import { RemindersDeniedNotice } from "./reminders-denied-notice";

function Suggestions({ isGuarded }: { isGuarded: boolean }): ReactElement | null {
  const places = useSuggestedPlaces();
  const { againAtPlace } = usePark();
  if (places.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="quiet">
        {t("home.suggestions")}
      </Text>
      <ChipStrip>
        {places.map((place) => (
          <Chip
            key={place.id}
            testID="suggestion"
            isGuarded={isGuarded}
            icon={place.pinned ? "push-pin" : TYPE_ICONS[place.usualType ?? "other"]}
            label={placeText(place)}
            aria-label={t("home.reuse", { place: placeText(place) })}
            onPress={() => againAtPlace(place.id)}
            className="max-w-48"
          />
        ))}
      </ChipStrip>
    </View>
  );
}

function SetAsideNotice(): ReactElement | null {
  const all = useOverview((overview) => overview.setAsideCount);
  const count = all - useOverview((overview) => overview.settings.setAsideSeen);
  const change = useChangeSettings();
  return count > 0 ? (
    <Notice tone="caution" text={t("home.setAside", { count })}>
      <NoticeAction label={t("action.dismiss")} onPress={() => change({ setAsideSeen: all })} />
    </Notice>
  ) : null;
}

function Waiting({ best, saveNow, cancel }: { best: Fix | null } & Pick<ParkHere, "saveNow" | "cancel">): ReactElement {
  const units = useUnits();
  const routes = useRoutes();
  const soFar = best?.accuracyM
    ? t("home.waitingRough", { accuracy: distanceText(best.accuracyM, units) })
    : t(best ? "home.waitingUnrated" : "home.waitingNone");
  function markInstead(): void {
    cancel();
    routes.open("Mark", { id: null });
  }
  return (
    <Notice icon="gps-not-fixed" text={soFar}>
      {best && <NoticeAction label={t("home.saveNow")} onPress={saveNow} />}
      <NoticeAction label={t("home.markInstead")} onPress={markInstead} />
      <NoticeAction label={t("action.cancel")} onPress={cancel} />
    </Notice>
  );
}

export function ParkPanel({ parking }: { parking: Parking | undefined }): ReactElement {
  const routes = useRoutes();
  const { progress, start, saveNow, cancel } = useParkHere();
  // When a parking ends, these slide to where its End button was.
  const isGuarded = useTapGuard(parking?.session.id) && !parking;
  const mark = (): void => routes.open("Mark", { id: null });
  const footer =
    progress.phase === "waiting" ? (
      <View className="min-h-15 flex-row items-center justify-center gap-3 rounded-button bg-raised">
        <Spinner />
        <AlertText variant="strong">{t("home.waiting")}</AlertText>
      </View>
    ) : (
      <View className="flex-row gap-2">
        <Button
          icon="local-parking"
          label={t("home.park")}
          isGuarded={isGuarded}
          onPress={start}
          className="min-h-15 flex-1"
        />
        <IconButton icon="edit-location-alt" label={t("home.mark")} onPress={mark} className="w-15 rounded-button" />
      </View>
    );
  return (
    <HomePanel footer={footer}>
      {progress.phase === "waiting" && <Waiting best={progress.best} saveNow={saveNow} cancel={cancel} />}
      {progress.phase === "noFix" && (
        <Notice tone="caution" icon="gps-off" text={t("home.noFix")}>
          <NoticeAction label={t("home.markInstead")} onPress={mark} />
          <NoticeAction label={t("action.dismiss")} onPress={cancel} />
        </Notice>
      )}
      <SetAsideNotice />
      {parking && progress.phase === "idle" && <ParkingCard {...parking} />}
      <LocationNotice />
      {parking?.timer && <RemindersDeniedNotice />}
      <Suggestions isGuarded={isGuarded} />
    </HomePanel>
  );
}
