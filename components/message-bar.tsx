import type { ReactElement } from "react";
import { View } from "react-native";

import { clearNotice, clearProblem, dismissUndo, takeUndo, useFeedback, type Message } from "@/hooks/core/feedback";
import { useRun } from "@/hooks/core/use-command";
import { useReminderFault } from "@/hooks/parking/use-timer";
import { t } from "@/lib/strings";

import { ForgottenEndQuestion } from "./history/forgotten-end";
import { AlertText } from "./ui/alert";
import { Button, IconButton } from "./ui/button";
import { Icon } from "./ui/icon";

// A longer text keeps its width, and sends the buttons to a line of their own.
const SHORT_TEXT = 40;

function MessageRow({
  text,
  offers = [],
  isProblem,
  onDismiss,
}: Message & { isProblem?: boolean; onDismiss(): void }): ReactElement {
  return (
    <View
      testID={isProblem ? "problem" : "message"}
      className="flex-row items-start border-t border-line bg-raised pl-4 pr-1"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <View
          className={`min-h-11 shrink grow flex-row items-center gap-2 ${text.length > SHORT_TEXT ? "basis-[13rem]" : "basis-[7rem]"}`}
        >
          <Icon
            name={isProblem ? "error-outline" : "check-circle-outline"}
            tone={isProblem ? "danger" : "good"}
            size={20}
          />
          <AlertText variant="secondary" className="flex-1 py-2">
            {text}
          </AlertText>
        </View>
        <View className="shrink flex-row flex-wrap justify-end">
          {offers.map(({ label, run }) => (
            <Button key={label} kind="link" label={label} onPress={run} />
          ))}
        </View>
      </View>
      <IconButton isPlain icon="close" label={t("action.dismiss")} onPress={onDismiss} />
    </View>
  );
}

/** It takes its own room at the foot of the screen, so that it covers no button. */
export function MessageBar(): ReactElement {
  const { problem, notice, undo } = useFeedback();
  const reminderFault = useReminderFault();
  const run = useRun();
  function takeBack(): void {
    const undoable = takeUndo();
    void run(async () => undoable?.undo());
  }
  return (
    <>
      <ForgottenEndQuestion />
      {problem && <MessageRow isProblem {...problem} onDismiss={clearProblem} />}
      {reminderFault && <MessageRow isProblem {...reminderFault} />}
      {notice && <MessageRow {...notice} onDismiss={clearNotice} />}
      {undo && (
        <MessageRow
          text={undo.text}
          offers={[...(undo.offers ?? []), { label: t("action.undo"), run: takeBack }]}
          onDismiss={dismissUndo}
        />
      )}
    </>
  );
}
