import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 500;

/**
 * True for a moment after `subject` changes. A control that has just come under the finger waits this out,
 * so that the second half of a double tap cannot press it.
 */
export function useTapGuard(subject: unknown): boolean {
  const [last, setLast] = useState({ subject, isRecent: false });
  if (last.subject !== subject) setLast({ subject, isRecent: true });
  useEffect(() => {
    if (!last.isRecent) return;
    const timer = setTimeout(() => setLast({ ...last, isRecent: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [last]);
  return last.isRecent;
}
