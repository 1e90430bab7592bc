import type { Devices } from "@/lib/device/types";
import { Refusal, refuse } from "@/lib/rules/refusal";
import { checkAllowsDownloads, tileUrl, type TileSource } from "@/lib/rules/tile-source";
import { imageWidth, type Tile } from "@/lib/rules/tiles";

export interface TileImage {
  bytes: Uint8Array;
  width: number;
}

export interface Patience {
  tries: number;
  timeoutMs: number;
  firstRetryMs: number;
}

export const CONNECTIONS = 4;
export const DOWNLOAD_PATIENCE: Patience = { tries: 4, timeoutMs: 20_000, firstRetryMs: 1000 };
/** For when the user is waiting for the answer. */
export const ONE_TRY: Patience = { tries: 1, timeoutMs: 8000, firstRetryMs: 0 };
const LONGEST_PAUSE_MS = 120_000;

/** Runs a job with a signal that fires at the time limit, or when the outer signal does. */
async function within<T>(ms: number, outer: AbortSignal, job: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, ms);
  outer.addEventListener("abort", abort);
  try {
    // A phone's fetch may never settle if it is aborted part-way through the body.
    return await new Promise<T>((resolve, reject) => {
      controller.signal.addEventListener("abort", () => reject(new Refusal("source.timeout")));
      job(controller.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    outer.removeEventListener("abort", abort);
  }
}

const sleep = (ms: number, signal: AbortSignal): Promise<unknown> =>
  within(ms, signal, () => new Promise(() => undefined)).catch(() => undefined);

/** Fetches tiles politely. A tile that the source lacks is null. No error quotes the address, which can hold a key. */
export function createTileClient(
  { network, clock }: Pick<Devices, "network" | "clock">,
  source: TileSource,
  signal: AbortSignal,
  patience: Patience,
): (tile: Tile) => Promise<TileImage | null> {
  checkAllowsDownloads(source);
  const unreachable = source.url.startsWith("http:") ? "source.unreachablePlain" : "source.unreachable";
  // Shared by all connections, since Retry-After speaks for the whole server.
  let pausedUntil = 0;

  async function request(tile: Tile, requestSignal: AbortSignal): Promise<TileImage | null> {
    const reply = await network.get(tileUrl(source, tile), requestSignal);
    const bytes = new Uint8Array(await reply.arrayBuffer());
    const { status } = reply;
    if (status === 404 || status === 204) return null;
    if (status === 401 || status === 403) refuse("source.refused", { status });
    if (status === 200) return { bytes, width: imageWidth(bytes) ?? refuse("source.notImage") };
    const retryAfter = reply.headers.get("retry-after") ?? "";
    const until = /^\d+$/.test(retryAfter) ? clock.now() + Number(retryAfter) * 1000 : Date.parse(retryAfter);
    if (until > pausedUntil) pausedUntil = until;
    return refuse(status === 429 ? "source.busy" : "source.status", { status });
  }

  return async (tile) => {
    for (let attempt = 1; ; attempt += 1) {
      while (pausedUntil > clock.now() && !signal.aborted) {
        if (pausedUntil - clock.now() > LONGEST_PAUSE_MS) refuse("source.busy");
        await sleep(pausedUntil - clock.now(), signal);
      }
      if (signal.aborted) refuse("area.interrupted");
      try {
        return await within(patience.timeoutMs, signal, (requestSignal) => request(tile, requestSignal));
      } catch (error) {
        const failure = error instanceof Refusal ? error : new Refusal(unreachable);
        if (failure.key === "source.refused" || attempt >= patience.tries || signal.aborted) throw failure;
      }
      await sleep(patience.firstRetryMs * 2 ** (attempt - 1), signal);
    }
  };
}

/** Runs numbered jobs on a few connections. The first failure stops the rest, and all have ended when this does. */
export async function inParallel(
  count: number,
  stop: AbortController,
  job: (index: number) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  async function work(): Promise<void> {
    try {
      while (next < count && failures.length === 0) await job(next++);
    } catch (error) {
      failures.push(error);
      stop.abort();
    }
  }
  await Promise.all(Array.from({ length: CONNECTIONS }, work));
  if (failures.length > 0) throw failures[0];
}
