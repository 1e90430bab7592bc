import { useState, type ReactElement } from "react";

import { MomentField } from "@/components/history/moment-field";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useStartForm } from "@/hooks/history/use-start-form";
import { dayAndClockText } from "@/lib/format/stays";
import type { Session } from "@/lib/rules/records";
import { t } from "@/lib/strings";

function StartSheet({ session, onClose }: { session: Session; onClose(): void }): ReactElement {
  const { start, error, set, save } = useStartForm(session, onClose);
  return (
    <Sheet
      title={t("start.title")}
      onClose={onClose}
      footer={<Button icon="check" label={t("start.save")} disabled={Boolean(error)} onPress={save} />}
    >
      <MomentField label={t("visit.started")} value={start} error={error} onChange={set} />
    </Sheet>
  );
}

/** For a parking that was saved some time after the vehicle stopped. */
export function StartRow({ session }: { session: Session }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="schedule"
        title={t("start.title")}
        detail={dayAndClockText(session.startedAt, session.timeZone)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StartSheet session={session} onClose={() => setIsOpen(false)} />}
    </>
  );
}
