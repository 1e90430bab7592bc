// A hidden page, or an app in the background, draws no frames.
const LONGEST_WAIT_MS = 1000;

/** Runs the job once the coming frame is on screen, so that it cannot hold that frame up. Returns a way to call it off. */
export function afterPaint(job: () => void): () => void {
  const run = (): void => (cancel(), job());
  let timer = setTimeout(run, LONGEST_WAIT_MS);
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(run);
  });
  function cancel(): void {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  }
  return cancel;
}
