import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Thumbnail } from "@/components/parking/photo-strip";
import { Sheet } from "@/components/ui/sheet";
import { Touch } from "@/components/ui/touch";
import { useFileUri } from "@/hooks/core/use-file-uri";
import type { Photo } from "@/lib/rules/records";
import { t } from "@/lib/strings";

/** A photo at the card's width, to hold against what one sees. An upright one is cut square until it is opened. */
export function LargePhoto({ photo, number }: { photo: Photo; number: number }): ReactElement {
  const uri = useFileUri(photo.fileUri);
  const [isOpen, setIsOpen] = useState(false);
  const [isBroken, setIsBroken] = useState(false);
  if (uri === null || isBroken) return <Thumbnail photo={photo} />;

  const title = t("photo.open", { number });
  const picture = (fit: "cover" | "contain"): ReactElement => (
    <Image
      source={uri}
      accessibilityLabel={t("photo.alt")}
      contentFit={fit}
      // A disk cache would keep copies that "Delete all data" does not know of.
      cachePolicy="memory"
      onError={() => setIsBroken(true)}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <>
      <Touch
        testID="photo"
        aria-label={title}
        onPress={() => setIsOpen(true)}
        className="w-full overflow-hidden rounded-chip bg-raised"
        style={{ aspectRatio: Math.max(1, photo.width / photo.height) }}
      >
        {picture("cover")}
      </Touch>
      {isOpen && (
        <Sheet isFull title={title} onClose={() => setIsOpen(false)}>
          {picture("contain")}
        </Sheet>
      )}
    </>
  );
}
