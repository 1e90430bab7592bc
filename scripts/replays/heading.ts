import { steadyHeading, type SteadyHeading } from "@/lib/rules/heading-filter";

import type { Row } from "./row";

export function compass(rows: Row[]): number[] {
  let heading: SteadyHeading | null = null;
  return rows.map((row) => (heading = steadyHeading(heading, row.t_ms!, row.heading_deg!)).degrees);
}
