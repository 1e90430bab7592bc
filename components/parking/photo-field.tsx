import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { classes } from "@/components/ui/classes";
import { FieldError, Revealed } from "@/components/ui/field";
import { Icon, type IconName } from "@/components/ui/icon";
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

interface SourceProps {
  icon: IconName;
  label: string;
  /** While no photo needs the room, the label shows too. */
  isWide: boolean;
  isSpent?: boolean;
  onPress(): void;
}

function Source({ icon, label, isWide, isSpent, onPress }: SourceProps): ReactElement {
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      className={classes(THUMBNAIL, "min-w-11 bg-card", isWide && "min-h-14 grow flex-row gap-2 rounded-card px-3")}
    >
      <Icon name={icon} tone={isSpent ? "quiet" : "brand"} />
      {isWide && <Text variant="strong">{label}</Text>}
    </Touch>
  );
}

export function PhotoField({ sessionId, photos }: { sessionId: string; photos: Photo[] }): ReactElement {
  const [step, setStep] = useState<"idle" | "full" | "denied" | "camera">("idle");
  const { openSetting } = useOtherApps();
  const { askForCamera, pick } = usePhotoCommands();
  const { error: noRoom } = check(() => checkRoomForPhoto(photos.length));
  const isEmpty = photos.length === 0;
  const add = (): void =>
    noRoom ? setStep("full") : askForCamera((isGranted) => setStep(isGranted ? "camera" : "denied"));
  return (
    <View className="gap-1.5">
      <PhotoStrip photos={photos}>
        <Source icon="add-a-photo" label={t("photo.add")} isWide={isEmpty} isSpent={Boolean(noRoom)} onPress={add} />
        {!noRoom && (
          <Source icon="photo-library" label={t("photo.pick")} isWide={isEmpty} onPress={() => pick(sessionId)} />
        )}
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
