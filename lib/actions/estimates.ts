import { requireActiveSession, updateSession } from "@/lib/db/sessions";
import type { Price } from "@/lib/rules/money";
import { refuse } from "@/lib/rules/refusal";

import type { Context } from "./context";
import { undoable, type Undoable } from "./undoable";

/** Stores the estimate that the user saw as the cost of a parking. */
export async function takeEstimate(context: Context, id: string, { cents, currency }: Price): Promise<Undoable> {
  const { costCents, costCurrency } = await context.store.write(async (db) => {
    const session = await requireActiveSession(db, id);
    await updateSession(db, { ...session, costCents: cents, costCurrency: currency });
    return session;
  });
  return undoable(context, {
    async check(db) {
      const session = await requireActiveSession(db, id);
      return session.costCents === cents && session.costCurrency === currency ? session : refuse("error.changedSince");
    },
    revert: (db, session) => updateSession(db, { ...session, costCents, costCurrency }),
  });
}
