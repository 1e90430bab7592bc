import type { ReactElement } from "react";
import { View } from "react-native";

import { AlertText } from "@/components/ui/alert";
import { IconTile } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/core/use-now";
import { useUnits } from "@/hooks/core/use-overview";
import { usePosition } from "@/hooks/map/use-position";
import { hasHeading, useCompass } from "@/hooks/parking/use-compass";
import { useGuidance } from "@/hooks/parking/use-guidance";
import { distanceText, spanText } from "@/lib/format";
import type { Point } from "@/lib/rules/geometry";
import { walkingMs, windOf } from "@/lib/rules/guidance";
import type { Session } from "@/lib/rules/records";
import { MINUTE_MS } from "@/lib/rules/zoned-time";
import { t } from "@/lib/strings";

import { CompassDial, CompassHint } from "./compass-dial";
import { SpokenGuidance } from "./spoken-guidance";

function StaleNotice({ since }: { since: number }): ReactElement {
  const age = useNow(10_000) - since;
  return (
    <Notice
      tone="caution"
      icon="gps-off"
      text={t("guide.stale", { span: age < MINUTE_MS ? t("guide.justNow") : spanText(age) })}
    />
  );
}

export function GuideReadout({ session }: { session: Session & Point }): ReactElement {
  const units = useUnits();
  const guidance = useGuidance(session);
  const { status, headings } = useCompass();
  const canLocate = usePosition(({ access }) => access !== "denied" && access !== "off" && access !== "unasked");
  if (!guidance) {
    return (
      <Text variant="heading" tone="quiet">
        {t(canLocate ? "guide.locating" : "guide.noPosition")}
      </Text>
    );
  }

  const { metres, bearing, isArrived, staleSince, rough } = guidance;
  const distance = distanceText(metres, units);
  const arrivedText = t(session.status === "active" ? "guide.arrived" : "guide.arrivedAtSpot");
  return (
    <View testID="guide-readout" className="gap-3">
      <View className="flex-row items-center gap-4">
        {hasHeading(status) ? (
          <CompassDial bearing={bearing} headings={headings} status={status} />
        ) : (
          isArrived && <IconTile name="check" tone="good" size="large" />
        )}
        <View className="flex-1">
          <Text
            isLive
            testID="guide-distance"
            variant="huge"
            tone={staleSince === null ? "ink" : "quiet"}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {distance}
          </Text>
          {isArrived ? (
            <AlertText variant="heading" tone="good">
              {arrivedText}
            </AlertText>
          ) : (
            <>
              <Text variant="heading">{t("guide.direction", { distance, wind: t(`wind.${windOf(bearing)}`) })}</Text>
              <Text tone="quiet">{t("guide.walk", { span: spanText(walkingMs(metres)) })}</Text>
            </>
          )}
          {rough && (
            <Text variant="secondary" tone="caution">
              {t(`guide.rough.${rough.end}`, { accuracy: distanceText(rough.accuracyM, units) })}
            </Text>
          )}
        </View>
      </View>
      {staleSince !== null && <StaleNotice since={staleSince} />}
      <CompassHint status={status} />
      <SpokenGuidance guidance={guidance} headings={headings} />
    </View>
  );
}
