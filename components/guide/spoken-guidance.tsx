import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Text } from "@/components/ui/text";
import { useUnits } from "@/hooks/core/use-overview";
import type { HeadingFeed } from "@/hooks/parking/use-compass";
import type { Guidance } from "@/hooks/parking/use-guidance";
import { distanceText } from "@/lib/format";
import { arrowDeg, clockHourOf, windOf } from "@/lib/rules/guidance";
import { t } from "@/lib/strings";

const FIRST_WORDS_MS = 1000;
const EVERY_MS = 8000;

interface Props {
  guidance: Guidance;
  headings: HeadingFeed;
}

/** What a screen reader hears on the way, seldom enough to be followed. */
export function SpokenGuidance({ guidance, headings }: Props): ReactElement {
  const units = useUnits();
  const [onTheWay, setOnTheWay] = useState("");
  const describe = useEffectEvent(() => {
    const { metres, bearing, staleSince } = guidance;
    const [distance, heading] = [distanceText(metres, units, "spoken"), headings.getState()];
    if (staleSince !== null) setOnTheWay(t("guide.noPosition"));
    else if (heading === null) setOnTheWay(t("guide.direction", { distance, wind: t(`wind.${windOf(bearing)}`) }));
    else setOnTheWay(t("guide.spoken", { distance, hour: clockHourOf(arrowDeg(bearing, heading)) }));
  });
  useEffect(() => {
    const [first, later] = [setTimeout(() => describe(), FIRST_WORDS_MS), setInterval(() => describe(), EVERY_MS)];
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, []);

  const words = guidance.isArrived ? "" : onTheWay;
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
  // A browser has no announcements, and reads a live region instead.
  return Platform.OS === "web" ? (
    <Text testID="guide-spoken" aria-live="polite" className="sr-only">
      {words}
    </Text>
  ) : (
    <></>
  );
}
