import { useState, type ReactElement } from "react";

import { Picture } from "@/components/parking/photo-strip";
import { Sheet } from "@/components/ui/sheet";
import { Touch } from "@/components/ui/touch";
import type { Photo } from "@/lib/rules/records";
import { t } from "@/lib/strings";

/** A photo at the card's width, to hold against what one sees. An upright one is cut square until it is opened. */
export function LargePhoto({ photo, number }: { photo: Photo; number: number }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = t("photo.open", { number });
  return (
    <>
      <Touch
        testID="photo"
        aria-label={title}
        onPress={() => setIsOpen(true)}
        className="w-full items-center justify-center overflow-hidden rounded-chip bg-raised"
        style={{ aspectRatio: Math.max(1, photo.width / photo.height) }}
      >
        <Picture photo={photo} fit="cover" />
      </Touch>
      {isOpen && (
        <Sheet isFull title={title} onClose={() => setIsOpen(false)}>
          <Picture photo={photo} fit="contain" />
        </Sheet>
      )}
    </>
  );
}
