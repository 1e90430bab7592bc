import { useEffect, useEffectEvent, useRef, useState } from "react";

import { ask, showToast, type Question } from "@/hooks/core/feedback";
import { useCommand } from "@/hooks/core/use-command";
import { useChosenVehicle, useParkings, useVehicles } from "@/hooks/core/use-overview";
import { useRoutes } from "@/hooks/core/use-routes";
import type { Context } from "@/lib/actions/context";
import { parkHere, type ParkAttempt } from "@/lib/actions/park-here";
import { spotByHand, startParking, type Parked, type ParkRequest } from "@/lib/actions/parking";
import { reusePlace } from "@/lib/actions/places";
import { changeSettings } from "@/lib/actions/settings";
import { reuseVisit } from "@/lib/actions/visits";
import { lightTap } from "@/lib/device/haptics";
import { coordinatesText, whereText } from "@/lib/format";
import type { Fix } from "@/lib/rules/fix-choice";
import type { Point } from "@/lib/rules/geometry";
import { refuse } from "@/lib/rules/refusal";
import { t } from "@/lib/strings";

interface Way {
  /** Falls back to the chosen vehicle when it is missing or deleted. */
  vehicleId?: string;
  isReused?: boolean;
  /** A pin that the user has yet to confirm. */
  unconfirmed?: Point;
  start(context: Context, request: ParkRequest): Promise<Parked | null>;
}

/** What every way of parking shares: the question, the undo and opening the new parking. */
function useParkFlow(): (way: Way) => Promise<void> {
  const [vehicles, chosen, parkings] = [useVehicles(), useChosenVehicle(), useParkings()];
  const routes = useRoutes();
  const run = useCommand();

  return ({ vehicleId, isReused, unconfirmed, start }) => {
    let parked: Parked | null = null;
    return run(
      async (context) => {
        const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? chosen ?? refuse("error.noVehicle");
        const active = parkings.find(({ session }) => session.vehicleId === vehicle.id)?.session;
        const { name } = vehicle;
        let question: Question | undefined = unconfirmed && {
          title: t("park.confirmPin", { name }),
          body: coordinatesText(unconfirmed),
          confirm: t("park.confirmPinLabel"),
        };
        if (active) {
          const body = t("park.replaceBody", { where: whereText(active) });
          question = { title: t("park.replaceTitle", { name }), body, confirm: t("park.replace") };
        }
        if (question && !(await ask(question))) return false;
        parked = await start(context, { vehicleId: vehicle.id, replacing: active?.id ?? null });
        if (parked && vehicle.id !== chosen?.id) await changeSettings(context, { chosenVehicleId: vehicle.id });
        return parked !== null;
      },
      () => {
        const { session, replacement } = parked!;
        lightTap();
        // Undoing deletes the parking that is about to open, so it leaves that screen.
        const undo = (): Promise<void> => (routes.home(), replacement!.undo());
        if (replacement) showToast({ message: t("park.replaced"), undoable: { undo } });
        // A fix can come late, when the user has gone on to something else.
        if (!routes.isCurrent()) return void (replacement || showToast({ message: t("park.saved") }));
        routes.home();
        routes.open("Parking", { id: session.id, isReused });
      },
    );
  };
}

export interface Parker {
  byHand(point: Point, options?: { isConfirmed: boolean }): Promise<void>;
  againAtVisit(id: string, vehicleId?: string): Promise<void>;
  againAtPlace(id: string, vehicleId?: string): Promise<void>;
}

export function usePark(): Parker {
  const park = useParkFlow();
  const reuse = (action: typeof reuseVisit) => (id: string, vehicleId?: string) =>
    park({ vehicleId, isReused: true, start: (context, request) => action(context, request, id) });
  return {
    byHand: (point, options) =>
      park({
        unconfirmed: options?.isConfirmed ? undefined : point,
        start: (context, request) => startParking(context, request, spotByHand(point)),
      }),
    againAtVisit: reuse(reuseVisit),
    againAtPlace: reuse(reusePlace),
  };
}

export type ParkProgress = { phase: "idle" | "noFix" } | { phase: "waiting"; best: Fix | null };

export interface ParkHere extends Pick<ParkAttempt, "saveNow" | "cancel"> {
  progress: ParkProgress;
  start(): void;
}

export function useParkHere(): ParkHere {
  const park = useParkFlow();
  const routes = useRoutes();
  const [progress, setProgress] = useState<ParkProgress>({ phase: "idle" });
  const attempt = useRef<ParkAttempt | null>(null);
  const asked = useRef<ParkRequest | null>(null);
  const parkings = useParkings();
  const cancel = (): void => (attempt.current ? attempt.current.cancel() : setProgress({ phase: "idle" }));

  // Parking that vehicle another way, as at a suggested place, ends the wait and its message.
  const stopIfOvertaken = useEffectEvent(() => {
    const { vehicleId, replacing } = asked.current ?? {};
    if (parkings.some(({ session }) => session.vehicleId === vehicleId && session.id !== replacing)) cancel();
  });
  useEffect(() => stopIfOvertaken(), [parkings]);

  async function start(context: Context, request: ParkRequest): Promise<Parked | null> {
    asked.current = request;
    attempt.current = parkHere(context, request, (best) => setProgress({ phase: "waiting", best }));
    const outcome = await attempt.current.outcome.finally(() => {
      attempt.current = null;
      setProgress({ phase: "idle" });
    });
    if (outcome.kind === "noFix") setProgress({ phase: "noFix" });
    if (outcome.kind === "noAccess") routes.open("Mark", { id: null });
    return outcome.kind === "saved" ? outcome : null;
  }

  return {
    progress,
    start: () => void park({ start }),
    saveNow: () => attempt.current?.saveNow(),
    cancel,
  };
}
