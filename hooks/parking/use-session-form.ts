import { useApp } from "@/hooks/core/use-app";
import { useAutosave, useDraft, type Form } from "@/hooks/core/use-draft";
import { saveDetails, type Details } from "@/lib/actions/parking";
import { retimeVisit } from "@/lib/actions/visits";
import { amountText } from "@/lib/format";
import { checkStay, readCost, readInstant, readNote } from "@/lib/rules/forms";
import type { ParkingType, Session } from "@/lib/rules/records";
import { wallTime, type WallTime } from "@/lib/rules/zoned-time";

export type DetailsForm = Form<
  { type: ParkingType; cost: string; currency: string; note: string },
  "type" | "cost" | "note"
>;

export function useDetailsForm(session: Session): DetailsForm {
  const context = useApp();
  const { currency, decimalMark } = context.regional;
  const draft = useDraft(`details ${session.id}`, {
    type: session.type,
    cost: amountText(session.costCents, decimalMark, session.costCurrency),
    currency: session.costCurrency ?? currency,
    note: session.note ?? "",
  });
  const write = (details: Details) => () => saveDetails(context, session.id, details);
  return useAutosave(draft, {
    type: { fields: ["type"], isEager: true, prepare: ({ type }) => write({ type }) },
    note: { fields: ["note"], isEager: true, prepare: ({ note }) => write({ note: readNote(note) }) },
    cost: {
      fields: ["cost", "currency"],
      isEager: true,
      prepare: (typed) => write(readCost(typed.cost, typed.currency)),
    },
  });
}

export function useStayForm(visit: Session): Form<{ start: WallTime; end: WallTime }, "stay"> {
  const context = useApp();
  const { id, timeZone, startedAt } = visit;
  const endedAt = visit.endedAt ?? startedAt;
  const draft = useDraft(`stay ${id}`, { start: wallTime(startedAt, timeZone), end: wallTime(endedAt, timeZone) });
  return useAutosave(draft, {
    stay: {
      fields: ["start", "end"],
      prepare({ start, end }) {
        const [from, to] = [readInstant(start, startedAt, timeZone), readInstant(end, endedAt, timeZone)];
        checkStay(from, to, Math.max(context.clock.now(), endedAt));
        return () => retimeVisit(context, id, from, to);
      },
    },
  });
}
