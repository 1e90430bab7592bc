import type { ReactElement } from "react";
import { View } from "react-native";

import { dismissToast, undoToast, useFeedback } from "@/hooks/core/feedback";
import { useTapGuard } from "@/hooks/core/use-tap-guard";
import { t } from "@/lib/strings";

import { AlertText } from "./ui/alert";
import { Button, IconButton } from "./ui/button";
import { Card } from "./ui/card";
import { Icon } from "./ui/icon";
import { Sheet } from "./ui/sheet";
import { ProgressBar } from "./ui/states";
import { Text } from "./ui/text";

/** It takes its own room above the tabs, so that it covers no button. */
export function ToastBar(): ReactElement | null {
  const toast = useFeedback((feedback) => feedback.toast);
  const isGuarded = useTapGuard(toast);
  if (!toast) return null;
  return (
    <View className="flex-row items-center gap-2 border-t border-line bg-raised pl-4 pr-1">
      <Icon
        name={toast.isError ? "error-outline" : "check-circle-outline"}
        tone={toast.isError ? "danger" : "good"}
        size={20}
      />
      <AlertText variant="secondary" className="flex-1 py-2">
        {toast.message}
      </AlertText>
      {toast.undoable && <Button kind="link" label={t("action.undo")} isGuarded={isGuarded} onPress={undoToast} />}
      <IconButton isPlain icon="close" label={t("action.dismiss")} isGuarded={isGuarded} onPress={dismissToast} />
    </View>
  );
}

export function QuestionSheet(): ReactElement | null {
  const question = useFeedback((feedback) => feedback.question);
  const isGuarded = useTapGuard(question);
  if (!question) return null;
  const { title, body, confirm, alternative, isDestructive, answer } = question;
  const footer = (
    <>
      <Button
        testID="confirm"
        kind={isDestructive ? "danger" : "primary"}
        label={confirm}
        isGuarded={isGuarded}
        onPress={() => answer("confirm")}
      />
      {alternative && (
        <Button kind="danger" label={alternative} isGuarded={isGuarded} onPress={() => answer("alternative")} />
      )}
      <Button kind="secondary" label={t("action.cancel")} onPress={() => answer(null)} />
    </>
  );
  return (
    <Sheet title={title} onClose={() => answer(null)} footer={footer}>
      <Text>{body}</Text>
    </Sheet>
  );
}

/** Not a modal, since a dialog or the share sheet follows it at once. */
export function LongJobCover(): ReactElement | null {
  const job = useFeedback((feedback) => feedback.longJob);
  if (!job) return null;
  return (
    <View
      accessibilityViewIsModal
      onStartShouldSetResponder={() => true}
      className="absolute inset-0 justify-center bg-onfill/60 p-6"
    >
      <Card className="gap-3 p-4">
        <AlertText variant="heading">{job.label}</AlertText>
        <ProgressBar label={job.label} share={job.share} />
      </Card>
    </View>
  );
}
