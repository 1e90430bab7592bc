import { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { createContext, type Context } from "@/lib/actions/context";
import { openStore } from "@/lib/db/store";
import { realDevices } from "@/lib/device";
import { connectDatabase } from "@/lib/device/sqlite";
import { loadTypefaces } from "@/lib/device/typefaces";
import { followHabits } from "@/lib/format";

import { overviewQuery } from "./use-overview";

export interface Started {
  context: Context;
  queries: QueryClient;
}

// The data is local: it changes only by a write, and being offline must not pause anything.
const QUERY_DEFAULTS = {
  networkMode: "always",
  staleTime: Infinity,
  retry: false,
  refetchOnWindowFocus: false,
} as const;

async function openData(): Promise<Started> {
  const [connection, devices] = await Promise.all([connectDatabase(), Promise.resolve().then(realDevices)]);
  followHabits(devices.regional);
  const context = createContext(await openStore(connection), devices);
  const queries = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  context.store.onChange(() => void queries.invalidateQueries());
  await queries.fetchQuery(overviewQuery(context));
  return { context, queries };
}

export function useStartup(): { started?: Started; error?: unknown; retry(): void } {
  const [result, setResult] = useState<{ started?: Started; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    Promise.all([openData(), loadTypefaces()]).then(
      ([started]) => setResult({ started }),
      (error: unknown) => setResult({ error }),
    );
  }, [attempt]);
  return { ...result, retry: () => setAttempt(attempt + 1) };
}
