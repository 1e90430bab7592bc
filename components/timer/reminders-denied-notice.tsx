import type { ReactElement } from "react";

import { Notice, NoticeAction } from "@/components/ui/notice";
import { useOtherApps } from "@/hooks/core/use-other-apps";
import { useReminderAccess } from "@/hooks/parking/use-timer";
import { t } from "@/lib/strings";

/** With a timer running, "never asked" warns too: a restored timer has had no prompt, and would stay silent. */
export function RemindersDeniedNotice({ isAboutToAsk }: { isAboutToAsk?: boolean }): ReactElement | null {
  const { access, request } = useReminderAccess();
  const { openSetting } = useOtherApps();
  if (access !== "denied" && (access !== "unasked" || isAboutToAsk)) return null;
  return (
    <Notice tone="caution" icon="notifications-off" text={t("timer.denied")}>
      {access === "denied" ? (
        <NoticeAction label={t("action.openSettings")} onPress={() => openSetting("app")} />
      ) : (
        <NoticeAction label={t("timer.allow")} onPress={request} />
      )}
    </Notice>
  );
}
