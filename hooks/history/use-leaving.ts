import { offerUndo } from "@/hooks/core/feedback";
import { routes } from "@/hooks/core/routes";
import { useCommand } from "@/hooks/core/use-command";
import type { Context } from "@/lib/actions/context";
import { endParking } from "@/lib/actions/leaving";
import type { Undoable } from "@/lib/actions/undoable";
import { t } from "@/lib/strings";

/** Says that a parking has become a visit, by End parking or by being replaced. */
export async function announceEnded(
  _context: Context,
  _visitId: string,
  text: string,
  undoable: Undoable,
): Promise<void> {
  offerUndo(text, undoable);
}

export function useEndParking(id: string): () => void {
  const run = useCommand();
  return () => {
    // Leaving comes first, so that the screen never shows a parking that has ended.
    routes.home();
    void run(async (context) => announceEnded(context, id, t("parking.ended"), await endParking(context, id)));
  };
}
