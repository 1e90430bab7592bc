import { useState } from "react";

import { showNotice } from "@/hooks/core/feedback";
import { useCommand } from "@/hooks/core/use-command";
import { useFields, type Fields } from "@/hooks/core/use-form";
import { useOverview, useSettings } from "@/hooks/core/use-overview";
import { trySource } from "@/lib/actions/areas";
import { changeSettings } from "@/lib/actions/settings";
import { explain } from "@/lib/rules/refusal";
import { readTileSource } from "@/lib/rules/tile-source";
import { t } from "@/lib/strings";

type Trial = { state: "idle" | "trying" | "noTile" } | { state: "failed"; reason: string };

interface SourceForm extends Fields<{ url: string; credit: string }> {
  trial: Trial;
  /** Tries a tile first, unless the user has just been told that there was none. */
  save(): void;
  remove(): void;
}

export function useSourceForm(onDone: () => void): SourceForm {
  const { tileSource } = useSettings();
  const familiarPoint = useOverview((all) => all.familiarPoint);
  const draft = useFields(tileSource ?? { url: "", credit: "" });
  const [trial, setTrial] = useState<Trial>({ state: "idle" });
  const run = useCommand((error) => setTrial({ state: "failed", reason: explain(error) }));

  return {
    trial,
    values: draft.values,
    set(changes) {
      draft.set(changes);
      setTrial({ state: "idle" });
    },
    save: () =>
      run(async (context) => {
        const source = readTileSource(draft.values.url, draft.values.credit);
        const { fix, lastKnown } = context.locator.state.getState();
        setTrial({ state: "trying" });
        if (trial.state !== "noTile" && !(await trySource(context, source, fix ?? lastKnown ?? familiarPoint))) {
          setTrial({ state: "noTile" });
          return false;
        }
        await changeSettings(context, { tileSource: source });
        showNotice(t("source.saved"));
      }, onDone),
    remove: () => run((context) => changeSettings(context, { tileSource: null }), onDone),
  };
}
