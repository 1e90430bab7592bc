import type { ReactElement } from "react";

import { useLocationAccess } from "@/hooks/map/use-position";
import { t } from "@/lib/strings";

import { Notice, NoticeAction } from "./ui/notice";

/** Says why there is no position and leads to the cure. Shows nothing while location works. */
export function LocationNotice(): ReactElement | null {
  const { access, resolve } = useLocationAccess();
  if (access === null || access === "granted") return null;
  const isUnasked = access === "unasked";
  return (
    <Notice tone={isUnasked ? "info" : "caution"} icon="location-disabled" text={t(`location.${access}`)}>
      <NoticeAction label={t(isUnasked ? "location.allow" : "action.openSettings")} onPress={resolve} />
    </Notice>
  );
}
