import { Image } from "expo-image";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { useFileUri } from "@/hooks/core/use-file-uri";
import { usePhotoCommands } from "@/hooks/parking/use-photos";
import type { Photo } from "@/lib/rules/records";
import { t } from "@/lib/strings";

export const THUMBNAIL =
  "min-h-18 min-w-18 items-center justify-center overflow-hidden rounded-chip border border-line bg-raised";

export function Picture({ photo, fit }: { photo: Photo; fit: "cover" | "contain" }): ReactElement | null {
  const uri = useFileUri(photo.fileUri);
  const [isBroken, setIsBroken] = useState(false);
  if (uri === null || isBroken) {
    return (
      <View className="items-center">
        <Icon name="broken-image" tone="quiet" />
        <Text variant="caption" tone="quiet" className="px-1">
          {t("photo.missing")}
        </Text>
      </View>
    );
  }
  // Memory only: a disk cache would keep copies that "Delete all data" does not know of.
  return uri ? (
    <Image
      source={{ uri }}
      accessibilityLabel={t("photo.alt")}
      contentFit={fit}
      cachePolicy="memory"
      onError={() => setIsBroken(true)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export function Thumbnail({ photo }: { photo: Photo }): ReactElement {
  return (
    <View testID="thumbnail" className={THUMBNAIL}>
      <Picture key={photo.id} photo={photo} fit="cover" />
    </View>
  );
}

/** Thumbnails that open full screen. */
export function PhotoStrip({ photos, children }: { photos: Photo[]; children?: ReactNode }): ReactElement | null {
  const [open, setOpen] = useState<Photo | null>(null);
  const { remove } = usePhotoCommands();
  const titleOf = (photo: Photo): string =>
    t("photo.open", { number: photos.findIndex(({ id }) => id === photo.id) + 1 });
  function closeAndRemove(photo: Photo): void {
    setOpen(null);
    remove(photo);
  }
  if (photos.length === 0 && !children) return null;
  return (
    <>
      <View className="shrink flex-row flex-wrap gap-1.5">
        {children}
        {photos.map((photo) => (
          <Touch
            key={photo.id}
            testID="photo"
            aria-label={titleOf(photo)}
            onPress={() => setOpen(photo)}
            className={THUMBNAIL}
          >
            <Picture photo={photo} fit="cover" />
          </Touch>
        ))}
      </View>
      {open && (
        <Sheet
          isFull
          title={titleOf(open)}
          onClose={() => setOpen(null)}
          footer={
            <Button
              kind="danger"
              icon="delete-outline"
              label={t("photo.remove")}
              onPress={() => closeAndRemove(open)}
            />
          }
        >
          <Picture photo={open} fit="contain" />
        </Sheet>
      )}
    </>
  );
}
