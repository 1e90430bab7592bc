import { changeSettings } from "@/lib/actions/settings";
import type { StoredSettings } from "@/lib/rules/records";

import { showError } from "./feedback";
import { useApp } from "./use-app";

export function useChangeSettings(): (changes: StoredSettings) => void {
  const context = useApp();
  return (changes) => void changeSettings(context, changes).catch(showError);
}
