import type { UseQueryResult } from "@tanstack/react-query";

import { ask, showToast } from "@/hooks/core/feedback";
import { useApp } from "@/hooks/core/use-app";
import { useCommand } from "@/hooks/core/use-command";
import { useAutosave, useDraft, type Form } from "@/hooks/core/use-draft";
import { useRoutes } from "@/hooks/core/use-routes";
import { useStored } from "@/hooks/core/use-stored";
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
  useStored(["place", id], (db) => findPlace(db, id));

export function usePlaceForm({ id, name, note }: KnownPlace): Form<{ name: string; note: string }, "name" | "note"> {
  const context = useApp();
  const write = (changes: Parameters<typeof editPlace>[2]) => () => editPlace(context, id, changes);
  return useAutosave(useDraft(`place ${id}`, { name: name ?? "", note: note ?? "" }), {
    name: { fields: ["name"], prepare: (typed) => write({ name: readName(typed.name) }) },
    note: { fields: ["note"], isEager: true, prepare: (typed) => write({ note: readNote(typed.note) }) },
  });
}

export function usePlaceCommands(place: KnownPlace): {
  togglePin(): void;
  merge(otherId: string): void;
  forget(): void;
} {
  const run = useCommand();
  const routes = useRoutes();
  return {
    togglePin: () => run((context) => editPlace(context, place.id, { pinned: !place.pinned })),
    merge: (otherId) => run((context) => mergePlaces(context, place.id, otherId)),
    forget: () =>
      run(async (context) => {
        const title = t("place.forgetTitle", { name: placeText(place) });
        const body = t("place.forgetBody", { count: place.visitCount });
        if (!(await ask({ title, body, confirm: t("place.forget"), isDestructive: true }))) return;
        routes.back();
        showToast({ message: t("place.forgotten"), undoable: await forgetPlace(context, place.id) });
      }),
  };
}
