import { showError } from "@/hooks/core/feedback";
import { useApp } from "@/hooks/core/use-app";
import { changeSettings } from "@/lib/actions/settings";
import type { StoredSettings } from "@/lib/rules/records";

export function useChangeSettings(): (changes: StoredSettings) => void {
  const context = useApp();
  return (changes) => void changeSettings(context, changes).catch(showError);
}
