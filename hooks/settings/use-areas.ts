import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { create } from "zustand";

import { ask, showError } from "@/hooks/core/feedback";
import { useApp } from "@/hooks/core/use-app";
import { useCommand } from "@/hooks/core/use-command";
import { addArea, checkRoomForArea, deleteArea, downloadArea, estimateArea } from "@/lib/actions/areas";
import type { Context } from "@/lib/actions/context";
import type { Bounds } from "@/lib/rules/geometry";
import type { Region } from "@/lib/rules/records";
import { explain } from "@/lib/rules/refusal";
import type { TileSource } from "@/lib/rules/tile-source";
import { t } from "@/lib/strings";

/** Whole percent by region. It lives outside the screens, since a download goes on after they close. */
const usePercents = create<Record<string, number>>(() => ({}));
export const useDownloadShare = (id: string): number => usePercents((percents) => percents[id] ?? 0) / 100;

function startDownload(context: Context, region: Region, source: TileSource): void {
  const report = (share: number): void => usePercents.setState({ [region.id]: Math.floor(share * 100) });
  report(0);
  downloadArea(context, region, source, report).catch(showError);
}

const MAP_AT_REST_MS = 500;

async function measure(context: Context, source: TileSource, bounds: Bounds, signal?: AbortSignal): Promise<number> {
  const stop = new AbortController();
  signal?.addEventListener("abort", () => stop.abort());
  const bytes = await estimateArea(context, source, bounds, stop);
  await checkRoomForArea(context, bytes);
  return bytes;
}

/** Measures the area once the map has come to rest on it. */
export function useAreaEstimate(
  source: TileSource,
  bounds: Bounds | null,
): { bytes?: number; error?: string; retry(): void } {
  const context = useApp();
  const [rested, setRested] = useState<Bounds | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setRested(bounds), MAP_AT_REST_MS);
    return () => clearTimeout(timer);
  }, [bounds]);
  const { data, error, refetch } = useQuery({
    queryKey: ["estimate", source, bounds],
    queryFn: ({ signal }) => measure(context, source, bounds!, signal),
    enabled: bounds !== null && bounds === rested,
    staleTime: "static",
  });
  return { bytes: data, error: error ? explain(error) : undefined, retry: refetch };
}

interface AreaCommands {
  add(source: TileSource, name: string, bounds: Bounds, estimateBytes: number, onDone: () => void): void;
  retry(source: TileSource, region: Region): void;
  remove(region: Region): void;
}

export function useAreaCommands(): AreaCommands {
  const run = useCommand();
  return {
    add: (source, name, bounds, estimateBytes, onDone) =>
      run(
        async (context) => startDownload(context, await addArea(context, name, bounds, estimateBytes), source),
        onDone,
      ),
    retry: (source, region) =>
      run(async (context) => {
        await measure(context, source, region.bounds);
        startDownload(context, region, source);
      }),
    remove: ({ id, name, state }) =>
      run(async (context) => {
        const question = {
          title: t("area.deleteTitle", { name }),
          body: t("area.deleteBody"),
          confirm: t("action.delete"),
        };
        if (state !== "ready" || (await ask({ ...question, isDestructive: true }))) await deleteArea(context, id);
      }),
  };
}
