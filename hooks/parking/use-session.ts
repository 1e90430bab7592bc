import type { UseQueryResult } from "@tanstack/react-query";

import { showToast } from "@/hooks/core/feedback";
import { useCommand } from "@/hooks/core/use-command";
import { useOverview } from "@/hooks/core/use-overview";
import { useRoutes } from "@/hooks/core/use-routes";
import { useStored } from "@/hooks/core/use-stored";
import { endParking, movePin, resumeParking, saveDetails, spotByHand, spotOfFix } from "@/lib/actions/parking";
import { deleteVisit, moveVisit } from "@/lib/actions/visits";
import { placeOfSession, recentVisitsAt } from "@/lib/db/places";
import { canResume, findSession, photosOf } from "@/lib/db/sessions";
import type { Fix } from "@/lib/rules/fix-choice";
import type { Point } from "@/lib/rules/geometry";
import { isKept } from "@/lib/rules/places";
import type { KnownPlace, Photo, Session, Vehicle } from "@/lib/rules/records";
import { t } from "@/lib/strings";

export interface SessionDetails {
  session: Session;
  photos: Photo[];
  /** A visit's own place, or the known place that an active parking stands at. */
  place: KnownPlace | null;
  lastNoteAtPlace: string | null;
  canResume: boolean;
}

export function useSessionDetails(id: string): UseQueryResult<SessionDetails | null> {
  return useStored(["session", id], async (db) => {
    const session = await findSession(db, id);
    if (!session) return null;
    const isActive = session.status === "active";
    const found = isActive || session.placeId ? await placeOfSession(db, session) : null;
    const place = found && (found.visitCount > 0 || isKept(found)) ? found : null;
    const earlier = place && isActive ? await recentVisitsAt(db, place.id) : [];
    return {
      session,
      place,
      photos: await photosOf(db, id),
      lastNoteAtPlace: earlier.find((visit) => visit.note)?.note ?? null,
      canResume: await canResume(db, session),
    };
  });
}

export const useVehicleOf = (session: Session): Vehicle | undefined =>
  useOverview((all) => all.everyVehicle.find(({ id }) => id === session.vehicleId));

interface SessionCommands {
  end(): void;
  resume(): void;
  remove(): void;
  movePinTo(point: Point, onDone?: () => void): void;
  movePinToFix(fix: Fix): void;
  confirmNote(): void;
  moveToPlace(to: Parameters<typeof moveVisit>[2]): void;
}

export function useSessionCommands(id: string): SessionCommands {
  const run = useCommand();
  const routes = useRoutes();
  return {
    // These leave first: leaving once the write is done could pull the user off a screen they have since opened.
    end() {
      routes.home();
      void run(async (context) => showToast({ message: t("parking.ended"), undoable: await endParking(context, id) }));
    },
    remove() {
      routes.back();
      void run(async (context) => showToast({ message: t("visit.deleted"), undoable: await deleteVisit(context, id) }));
    },
    resume: () => run((context) => resumeParking(context, id), routes.home),
    movePinTo: (point, onDone) => run((context) => movePin(context, id, spotByHand(point)), onDone),
    movePinToFix: (fix) => run((context) => movePin(context, id, spotOfFix(fix))),
    confirmNote: () => run((context) => saveDetails(context, id, { noteFrom: null })),
    moveToPlace: (to) => run((context) => moveVisit(context, id, to)),
  };
}
