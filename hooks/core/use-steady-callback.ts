import { useCallback, useLayoutEffect, useRef } from "react";

/** A callback that is always the latest and never a new one, so that memoised rows need not render again. */
export function useSteadyCallback<A extends unknown[]>(callback: (...args: A) => unknown): (...args: A) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args) => void latest.current(...args), []);
}
