import { ask, dismissToast, showError, showToast, withProgress } from "@/hooks/core/feedback";
import { useCommand } from "@/hooks/core/use-command";
import { forgetDrafts } from "@/hooks/core/use-draft";
import { resetScreens, useRoutes } from "@/hooks/core/use-routes";
import { writeBackup } from "@/lib/actions/backup";
import type { Context } from "@/lib/actions/context";
import { eraseEverything } from "@/lib/actions/housekeeping";
import { inspectBackup, restoreBackup, type CheckedBackup } from "@/lib/actions/restore";
import { momentText } from "@/lib/format";
import { t } from "@/lib/strings";

function describe({ backup, missingPhotos }: CheckedBackup, zone: string): string {
  const summary = t("restore.confirmBody", {
    time: momentText(backup.createdAt, zone),
    vehicles: t("restore.vehicles", { count: backup.vehicles.length }),
    sessions: t("restore.sessions", { count: backup.sessions.length }),
    places: t("restore.places", { count: backup.places.filter((place) => !place.mergedIntoId).length }),
    photos: t("restore.photos", { count: backup.photos.length }),
  });
  return missingPhotos ? `${summary}\n\n${t("restore.missingPhotos", { count: missingPhotos })}` : summary;
}

/** An undo or a draft from before would act on data that is no longer there. */
function forgetPendingEdits(): void {
  dismissToast();
  forgetDrafts();
}

async function backUp(context: Context): Promise<void> {
  const { path, missingPhotos } = await withProgress("backup.working", (report) => writeBackup(context, report));
  if (missingPhotos) showToast({ message: t("backup.missingPhotos", { count: missingPhotos }), isError: true });
  // Not awaited: on iOS the share sheet may never report back.
  context.documents.share(path, "zip").catch(showError);
}

async function restore(context: Context): Promise<boolean> {
  const file = await context.documents.pick();
  if (!file) return false;
  try {
    const checked = await withProgress("restore.checking", async (report) => inspectBackup(await file.open(), report));
    const body = describe(checked, context.clock.timeZone());
    if (!(await ask({ title: t("restore.confirmTitle"), body, confirm: t("restore.confirm"), isDestructive: true })))
      return false;
    forgetPendingEdits();
    await withProgress("restore.working", (report) => restoreBackup(context, checked, report));
    showToast({ message: t("restore.done") });
    return true;
  } finally {
    file.close();
  }
}

async function erase(context: Context): Promise<boolean> {
  const question = { title: t("erase.confirmTitle"), body: t("erase.confirmBody"), confirm: t("erase.confirm") };
  if (!(await ask({ ...question, isDestructive: true }))) return false;
  forgetPendingEdits();
  await withProgress("erase.working", () => eraseEverything(context));
  showToast({ message: t("erase.done") });
  return true;
}

export function useDataCommands(): { backUp(): void; restore(): void; erase(): void } {
  const run = useCommand();
  const routes = useRoutes();
  function startAfresh(): void {
    routes.home();
    resetScreens();
  }
  return {
    backUp: () => run(backUp),
    restore: () => run(restore, startAfresh),
    erase: () => run(erase, startAfresh),
  };
}
