import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

import { useIsForeground } from "@/hooks/core/use-now";

/** Asks again on each return, since a browser drops the lock when hidden. A refusal, as in battery saver, is no fault. */
export function useStayAwake(): void {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    const awake = activateKeepAwakeAsync().catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake()).catch(() => undefined);
  }, [isForeground]);
}
