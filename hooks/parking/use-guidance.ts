import { useEffect, useState } from "react";

import { usePosition } from "@/hooks/map/use-position";
import { lightTap } from "@/lib/device/haptics";
import { bearingDeg, distanceM, type Point } from "@/lib/rules/geometry";
import { hasArrived, roughEnd } from "@/lib/rules/guidance";
import type { Session } from "@/lib/rules/records";

export interface Guidance {
  metres: number;
  bearing: number;
  isArrived: boolean;
  /** When the position was last known, if that is too long ago to trust. */
  staleSince: number | null;
  rough: ReturnType<typeof roughEnd>;
}

/** Null until there is a position. */
export function useGuidance(car: Session & Point): Guidance | null {
  const { fix, isStale } = usePosition(({ fix, isStale }) => ({ fix, isStale }));
  const [hadArrived, setHadArrived] = useState(false);
  const metres = fix ? distanceM(fix, car) : Infinity;
  // A stale fix is often the very one that saved the spot, so it cannot begin an arrival.
  const isArrived = isStale ? hadArrived : hasArrived(metres, hadArrived);
  if (isArrived !== hadArrived) setHadArrived(isArrived);
  useEffect(() => {
    if (isArrived) lightTap();
  }, [isArrived]);

  if (!fix) return null;
  const rough = roughEnd(metres, fix.accuracyM, car.accuracyM);
  return { metres, isArrived, rough, bearing: bearingDeg(fix, car), staleSince: isStale ? fix.at : null };
}
