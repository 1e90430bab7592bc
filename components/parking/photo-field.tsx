import { useState, type ReactElement } from "react";

import { Labelled } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Notice, NoticeAction } from "@/components/ui/notice";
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
  const add = (): void =>
    noRoom ? setStep("full") : askForCamera((isGranted) => setStep(isGranted ? "camera" : "denied"));
  return (
    <Labelled label={t("photo.title")} error={step === "full" ? noRoom : undefined}>
      <PhotoStrip photos={photos}>
        <Touch aria-label={t("photo.add")} onPress={add} className={THUMBNAIL}>
          <Icon name="add-a-photo" tone={noRoom ? "quiet" : "brand"} size={26} />
        </Touch>
      </PhotoStrip>
      {step === "denied" && (
        <Notice tone="caution" icon="no-photography" text={t("photo.denied")}>
          <NoticeAction label={t("action.openSettings")} onPress={() => openSetting("app")} />
        </Notice>
      )}
      {step === "camera" && <CameraSheet sessionId={sessionId} onClose={() => setStep("idle")} />}
    </Labelled>
  );
}
