import type { ReactElement } from "react";

import { Notice, NoticeAction } from "@/components/ui/notice";
import { useUnits } from "@/hooks/core/use-overview";
import { freshFix, usePosition } from "@/hooks/map/use-position";
import { useSessionCommands } from "@/hooks/parking/use-session";
import { distanceText } from "@/lib/format";
import { isRoughSpot } from "@/lib/rules/fix-choice";
import { distanceM } from "@/lib/rules/geometry";
import { isFarFromReused } from "@/lib/rules/places";
import type { Session, Units } from "@/lib/rules/records";
import { t } from "@/lib/strings";

export function accuracyText({ source, accuracyM }: Session, units: Units): string {
  if (source === "manual") return t("parking.byHand");
  return accuracyM === null
    ? t("parking.unrated")
    : t("parking.accuracy", { accuracy: distanceText(accuracyM, units) });
}

export function RoughSpotNotice({ session }: { session: Session }): ReactElement | null {
  const units = useUnits();
  if (!isRoughSpot(session)) return null;
  const { accuracyM } = session;
  return (
    <Notice
      tone="caution"
      text={accuracyM ? t("parking.rough", { accuracy: distanceText(accuracyM, units) }) : t("parking.roughUnrated")}
    />
  );
}

export function FarFromSpotNotice({ session }: { session: Session }): ReactElement | null {
  const units = useUnits();
  const fix = usePosition(freshFix);
  const { movePinToFix } = useSessionCommands(session.id);
  if (!fix || !isFarFromReused(fix, session)) return null;
  return (
    <Notice
      tone="caution"
      icon="wrong-location"
      text={t("parking.far", { distance: distanceText(distanceM(fix, session), units) })}
    >
      <NoticeAction label={t("parking.useMine")} onPress={() => movePinToFix(fix)} />
    </Notice>
  );
}
