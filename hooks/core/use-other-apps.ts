import type { SystemSetting } from "@/lib/device/other-apps.types";
import { coordinatesText } from "@/lib/format";
import type { Point } from "@/lib/rules/geometry";
import { t } from "@/lib/strings";

import { showProblem } from "./feedback";
import { useApp } from "./use-app";

export function useOtherApps(): { openMapApp(to: Point): void; openSetting(setting: SystemSetting): void } {
  const { otherApps } = useApp();
  return {
    async openMapApp(to) {
      if (await otherApps.openWalkingDirections(to)) return;
      showProblem(t("error.noMapApp", { coordinates: coordinatesText(to) }));
    },
    async openSetting(setting) {
      if (!(await otherApps.openSetting(setting))) showProblem(t("error.noSettings"));
    },
  };
}
