import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { classes } from "@/components/ui/classes";
import { FieldError, Revealed } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Notice, NoticeAction } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { useOtherApps } from "@/hooks/core/use-other-apps";
import { usePhotoCommands } from "@/hooks/parking/use-photos";
import { checkRoomForPhoto } from "@/lib/rules/forms";
import type { Photo } from "@/lib/rules/records";
import { check } from "@/lib/rules/refusal";
import { t } from "@/lib/strings";

import { CameraSheet } from "./camera-sheet";
import { PhotoStrip, THUMBNAIL } from "./photo-strip";

export function PhotoField({ sessionId, photos }: { sessionId: string; photos: Photo[] }): ReactElement {
  const [step, setStep] = useState<"idle" | "full" | "denied" | "camera">("idle");
  const { openSetting } = useOtherApps();
  const { askForCamera } = usePhotoCommands();
  const { error: noRoom } = check(() => checkRoomForPhoto(photos.length));
  const isEmpty = photos.length === 0;
  const add = (): void =>
    noRoom ? setStep("full") : askForCamera((isGranted) => setStep(isGranted ? "camera" : "denied"));
  return (
    <View className="gap-1.5">
      <PhotoStrip photos={photos}>
        <Touch
          aria-label={t("photo.add")}
          onPress={add}
          className={classes(THUMBNAIL, isEmpty && "min-h-14 grow flex-row gap-2 rounded-card bg-card")}
        >
          <Icon name="add-a-photo" tone={noRoom ? "quiet" : "brand"} size={isEmpty ? 22 : 26} />
          {isEmpty && <Text variant="strong">{t("photo.add")}</Text>}
        </Touch>
      </PhotoStrip>
      <FieldError error={step === "full" ? noRoom : undefined} />
      {step === "denied" && (
        <Revealed>
          <Notice tone="caution" icon="no-photography" text={t("photo.denied")}>
            <NoticeAction label={t("action.openSettings")} onPress={() => openSetting("app")} />
          </Notice>
        </Revealed>
      )}
      {step === "camera" && <CameraSheet sessionId={sessionId} onClose={() => setStep("idle")} />}
    </View>
  );
}
