import Papa from "papaparse";

import { t } from "@/lib/strings";

import type { Session, Vehicle } from "./records";
import { MINUTE_MS, stayMs, wallTime } from "./zoned-time";

const COLUMNS = [
  "start",
  "end",
  "zone",
  "minutes",
  "vehicle",
  "plate",
  "place",
  "address",
  "type",
  "cost",
  "currency",
  "note",
  "latitude",
  "longitude",
] as const;

// Papa's own pattern misses a formula that spans lines, and would also quote a negative coordinate.
const FORMULA = /^(?!-\d+[.,]\d+$)[=+\-@\t\r]/;
const BYTE_ORDER_MARK = "\uFEFF";

/** Where the decimal mark is a comma, spreadsheets expect it in numbers, and semicolons between cells. */
export function visitsCsv(
  visits: (Session & { placeName: string | null })[],
  vehicles: Vehicle[],
  decimalMark: "." | ",",
): string {
  const decimal = (value: number, places: number): string => value.toFixed(places).replace(".", decimalMark);
  const data = visits.map((visit) => {
    const vehicle = vehicles.find(({ id }) => id === visit.vehicleId);
    const stamp = (at: number): string => Object.values(wallTime(at, visit.timeZone)).join(" ");
    const cells: Record<(typeof COLUMNS)[number], unknown> = {
      start: stamp(visit.startedAt),
      end: stamp(visit.endedAt!),
      zone: visit.timeZone,
      minutes: stayMs(visit.startedAt, visit.endedAt!) / MINUTE_MS,
      vehicle: vehicle?.name,
      plate: vehicle?.plate,
      place: visit.placeName,
      address: visit.address,
      type: t(`type.${visit.type}`),
      cost: visit.costCents === null ? null : decimal(visit.costCents / 100, 2),
      currency: visit.costCurrency,
      note: visit.note,
      latitude: visit.lat === null ? null : decimal(visit.lat, 6),
      longitude: visit.lng === null ? null : decimal(visit.lng, 6),
    };
    return COLUMNS.map((column) => cells[column]);
  });
  const fields = COLUMNS.map((column) => t(`csv.${column}`));
  const delimiter = decimalMark === "," ? ";" : ",";
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA });
}
