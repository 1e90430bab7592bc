// Figures that change by themselves. Each is its own component, so that a tick or a fix renders nothing else.
import type { ReactElement } from "react";

import { useNow } from "@/hooks/core/use-now";
import { useUnits } from "@/hooks/core/use-overview";
import { freshFix, usePosition } from "@/hooks/map/use-position";
import { distanceText, spanText } from "@/lib/format";
import { distanceM, type Point } from "@/lib/rules/geometry";
import { MINUTE_MS, stayMs } from "@/lib/rules/zoned-time";
import { t } from "@/lib/strings";

import { Text } from "./ui/text";

export function LiveDistance({ to, testID }: { to: Point; testID?: string }): ReactElement | null {
  const units = useUnits();
  const text = usePosition((now) => freshFix(now) && distanceText(distanceM(now.fix!, to), units));
  return text ? (
    <Text isLive variant="heading" testID={testID}>
      {text}
    </Text>
  ) : null;
}

export function TimeParked({ since }: { since: number }): string {
  const now = useNow(10_000);
  return now - since < MINUTE_MS
    ? t("parking.justParked")
    : t("parking.parkedFor", { span: spanText(stayMs(since, now)) });
}
