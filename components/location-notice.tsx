import type { ReactElement } from "react";

import { useLocationAccess } from "@/hooks/map/use-position";
import { t } from "@/lib/strings";

import { Notice, NoticeAction } from "./ui/notice";

/** Says why there is no position and leads to the cure. Shows nothing while location works. A brief one leaves a map its room. */
export function LocationNotice({ isBrief }: { isBrief?: boolean }): ReactElement | null {
  const { access, resolve } = useLocationAccess();
  if (access === null || access === "granted") return null;
  const isUnasked = access === "unasked";
  const text = t(isBrief ? `guide.location.${access}` : `location.${access}`);
  return (
    <Notice tone={isUnasked ? "info" : "caution"} icon="location-disabled" text={text}>
      <NoticeAction label={t(isUnasked ? "location.allow" : "action.openSettings")} onPress={resolve} />
    </Notice>
  );
}
