import type { UseQueryResult } from "@tanstack/react-query";

import { ask, offerUndo } from "@/hooks/core/feedback";
import { routes } from "@/hooks/core/routes";
import { useApp } from "@/hooks/core/use-app";
import { useCommand } from "@/hooks/core/use-command";
import { discardOpenForms, useForm, type Form } from "@/hooks/core/use-form";
import { ONE_RECORD, useStored } from "@/hooks/core/use-stored";
import { useRoughPosition } from "@/hooks/map/use-position";
import { editPlace, forgetPlace, mergePlaces } from "@/lib/actions/places";
import { findPlace, listPlaces, suggestPlaces, type PlaceQuery } from "@/lib/db/places";
import { placeText } from "@/lib/format";
import { readName, readNote } from "@/lib/rules/forms";
import type { KnownPlace } from "@/lib/rules/records";
import { t } from "@/lib/strings";

export function usePlaces(query: PlaceQuery): UseQueryResult<KnownPlace[]> {
  const { currency } = useApp().regional;
  return useStored(["places", query], (db) => listPlaces(db, { currency, ...query }));
}

export function useSuggestedPlaces(): KnownPlace[] {
  const origin = useRoughPosition();
  return useStored(["suggestions", origin], (db) => suggestPlaces(db, origin)).data ?? [];
}

export const usePlace = (id: string): UseQueryResult<KnownPlace | null> =>
  useStored(["place", id], (db) => findPlace(db, id), ONE_RECORD);

export function usePlaceForm(place: KnownPlace): Form<{ name: string; note: string }, "name" | "note"> {
  const context = useApp();
  return useForm("place", {
    record: place,
    show: ({ name, note }) => ({ name: name ?? "", note: note ?? "" }),
    parts: {
      name: { fields: ["name"], read: ({ name }) => ({ name: readName(name) }) },
      note: { fields: ["note"], read: ({ note }) => ({ note: readNote(note) }) },
    },
    write: (changes) => editPlace(context, place.id, changes),
  });
}

export function usePlaceCommands(place: KnownPlace): {
  togglePin(): void;
  merge(otherId: string): void;
  forget(): void;
} {
  const run = useCommand();
  return {
    togglePin: () => run((context) => editPlace(context, place.id, { pinned: !place.pinned })),
    merge: (otherId) => run((context) => mergePlaces(context, place.id, otherId)),
    forget: () =>
      run(async (context) => {
        const title = t("place.forgetTitle", { name: placeText(place) });
        const body = t("place.forgetBody", { count: place.visitCount });
        if (!(await ask({ title, body, confirm: t("place.forget"), isDestructive: true }))) return;
        discardOpenForms();
        routes.back();
        offerUndo(t("place.forgotten"), await forgetPlace(context, place.id));
      }),
  };
}
