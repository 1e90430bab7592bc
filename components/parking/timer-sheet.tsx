import { useState, type ReactElement } from "react";

import { Countdown } from "@/components/live-figures";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Field, FieldError, Labelled } from "@/components/ui/field";
import { Notice, NoticeAction } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { WhenInput } from "@/components/ui/when-input";
import { useApp } from "@/hooks/core/use-app";
import { useNow } from "@/hooks/core/use-now";
import { useOtherApps } from "@/hooks/core/use-other-apps";
import { useSettings } from "@/hooks/core/use-overview";
import { useTimerCommands } from "@/hooks/parking/use-timer";
import type { Parking } from "@/lib/db/sessions";
import { clockText, spanText } from "@/lib/format";
import { readDuration } from "@/lib/rules/duration";
import { check } from "@/lib/rules/refusal";
import { checkDuration, fittingLead, leadFits, LEADS_MIN, nextClockTime, TIMER_PRESETS_MIN } from "@/lib/rules/timers";
import { MINUTE_MS, wallTime } from "@/lib/rules/zoned-time";
import { t } from "@/lib/strings";

import { RemindersDeniedNotice } from "./reminders-denied-notice";

const EXTENSIONS_MIN = [15, 30, 60];

function endText(at: number, now: number, zone: string): string {
  const isTomorrow = wallTime(at, zone).date > wallTime(now, zone).date;
  return t(isTomorrow ? "timer.endsTomorrow" : "timer.ends", { time: clockText(at, zone) });
}

function ReminderNeeds(): ReactElement | null {
  const { needs } = useApp().reminders;
  const { openSetting } = useOtherApps();
  return needs === "nothing" ? null : (
    <Notice text={t(`timer.needs.${needs}`)}>
      {needs === "exactAlarms" && (
        <NoticeAction label={t("timer.exactAlarms")} onPress={() => openSetting("exactAlarms")} />
      )}
    </Notice>
  );
}

export function TimerSheet({
  parking: { session, timer },
  onClose,
}: {
  parking: Parking;
  onClose(): void;
}): ReactElement {
  const zone = useApp().clock.timeZone();
  const now = useNow(1000);
  const { defaultLeadMin } = useSettings();
  const commands = useTimerCommands(session.id, onClose);
  const [choice, setChoice] = useState<number | "custom" | "endTime">(60);
  const [typed, setTyped] = useState({ custom: "", endTime: "" });
  const [wantedLead, setWantedLead] = useState<number>(timer?.leadMin || defaultLeadMin);

  function endFrom(start: number): number {
    if (choice === "endTime") return nextClockTime(typed.endTime, start, zone);
    return start + (choice === "custom" ? readDuration(typed.custom) : choice * MINUTE_MS);
  }
  const { value: durationMs, error } = check(() => checkDuration(endFrom(now) - now));
  const fieldError = typeof choice === "string" && typed[choice] ? error : undefined;
  const lead = fittingLead(wantedLead, durationMs ?? Infinity);

  const footer = (
    <>
      {durationMs && <Text variant="strong">{endText(now + durationMs, now, zone)}</Text>}
      <FieldError error={commands.error === fieldError ? null : commands.error} />
      <Button icon="timer" label={t("timer.start")} onPress={() => commands.start(endFrom, wantedLead)} />
    </>
  );
  return (
    <Sheet title={t("timer.title")} onClose={onClose} footer={footer}>
      {timer && (
        <>
          <RowGroup>
            <Row icon="timer" title={endText(timer.expiresAt, now, zone)} detail={<Countdown timer={timer} />} />
            <Row icon="timer-off" tone="danger" title={t("timer.cancel")} onPress={commands.cancel} />
          </RowGroup>
          <ChipGroup label={t("timer.extend")}>
            {EXTENSIONS_MIN.map((minutes) => {
              const span = spanText(minutes * MINUTE_MS);
              return (
                <Chip
                  key={minutes}
                  label={`+ ${span}`}
                  aria-label={t("timer.extendBy", { span })}
                  onPress={() => commands.extend(timer, minutes, wantedLead)}
                />
              );
            })}
          </ChipGroup>
        </>
      )}
      <ChipGroup label={t(timer ? "timer.newDuration" : "timer.duration")}>
        {TIMER_PRESETS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={t("span.minutes", { minutes })}
            isChosen={choice === minutes}
            onPress={() => setChoice(minutes)}
          />
        ))}
        {(["custom", "endTime"] as const).map((way) => (
          <Chip key={way} label={t(`timer.${way}`)} isChosen={choice === way} onPress={() => setChoice(way)} />
        ))}
      </ChipGroup>
      {choice === "custom" && (
        <Field
          autoFocus
          label={t("timer.minutes")}
          inputMode="numeric"
          value={typed.custom}
          error={fieldError}
          onChangeText={(custom) => setTyped({ ...typed, custom })}
        />
      )}
      {choice === "endTime" && (
        <Labelled label={t("timer.endsAt")} error={fieldError}>
          <WhenInput
            mode="time"
            label={t("timer.endsAt")}
            value={typed.endTime}
            onChange={(endTime) => setTyped({ ...typed, endTime })}
          />
        </Labelled>
      )}
      <ChipGroup label={t("timer.lead")}>
        {LEADS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={t("span.minutes", { minutes })}
            aria-label={t("timer.leadOption", { minutes })}
            isChosen={lead === minutes}
            disabled={!leadFits(minutes, durationMs ?? Infinity)}
            onPress={() => setWantedLead(minutes)}
          />
        ))}
      </ChipGroup>
      {lead === 0 && <Notice text={t("timer.noLead")} />}
      <RemindersDeniedNotice isAboutToAsk />
      <ReminderNeeds />
    </Sheet>
  );
}
