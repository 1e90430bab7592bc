import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { routes } from "@/hooks/core/routes";
import { usePlaceNaming } from "@/hooks/history/use-place-forms";
import type { ShownParking } from "@/lib/actions/overview";
import { t } from "@/lib/strings";

/** Names the place where a parking stands, and from then on leads to it. */
export function PlaceRow({ parking: { session, place } }: { parking: ShownParking }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const name = usePlaceNaming(session.id, close);
  return (
    <>
      <Row
        icon="place"
        title={t(place?.name ? "place.title" : "place.nameIt")}
        detail={place?.name}
        onPress={() => (place?.name ? routes.open("Place", { id: place.id }) : setIsOpen(true))}
      />
      {isOpen && (
        <Sheet
          title={t("place.nameIt")}
          onClose={close}
          footer={<Button icon="check" label={t("place.saveName")} onPress={name.onSubmitEditing} />}
        >
          <Field autoFocus label={t("place.name")} placeholder={t("place.nameHint")} {...name} />
        </Sheet>
      )}
    </>
  );
}
