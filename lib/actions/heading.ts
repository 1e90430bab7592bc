import type { Devices } from "@/lib/device/types";
import { HEADING_SILENCE_MS, steadyHeading, type SteadyHeading } from "@/lib/rules/heading-filter";

/** `course` is the direction of the walk, standing in for a compass. */
export type CompassStatus = "waiting" | "good" | "unsure" | "course" | "missing";

// Android stays silent on a phone with no compass.
const FIRST_READING_MS = 3000;

/** Reports the steadied heading, and the compass's status when it changes. Returns a function that stops it. */
export function watchHeading(
  { compass, clock }: Pick<Devices, "compass" | "clock">,
  onHeading: (degrees: number) => void,
  onStatus: (status: CompassStatus) => void,
): () => void {
  let steady: SteadyHeading | null = null;
  let status: CompassStatus = "waiting";
  let isStopped = false;
  const report = (next: CompassStatus): void => {
    if (next !== status && !isStopped) onStatus((status = next));
  };
  let silence = setTimeout(() => report("missing"), FIRST_READING_MS);

  const watching = compass
    .watch(({ degrees, isPoor }) => {
      if (isStopped) return;
      steady = steadyHeading(steady, clock.now(), degrees);
      onHeading(steady.degrees);
      report(isPoor ? "unsure" : "good");
      // Readings stop when the phone is still, which would leave the filter short of the last one.
      clearTimeout(silence);
      silence = setTimeout(() => onHeading(degrees), HEADING_SILENCE_MS);
    })
    .catch(() => report("missing"));

  return () => {
    isStopped = true;
    clearTimeout(silence);
    void watching.then((stop) => stop?.());
  };
}
