import { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createContext, type Context } from "@/lib/actions/context";
import { openStore } from "@/lib/db/open";
import { realDevices } from "@/lib/device";
import { connectDatabase } from "@/lib/device/sqlite";
import { loadTypefaces } from "@/lib/device/typefaces";
import { followHabits } from "@/lib/format";

import { dropDeadUndo } from "./feedback";
import { overviewQuery } from "./use-overview";

export interface Started {
  context: Context;
  queries: QueryClient;
}

/** The running app. Android can mount the root again in the same process, so this is made once, outside React. */
export interface Instance {
  state: StoreApi<{ started?: Started; error?: unknown }>;
  retry(): void;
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
  context.store.onChange(() => {
    void queries.invalidateQueries();
    void dropDeadUndo();
  });
  return { context, queries };
}

export function startInstance(): Instance {
  const state: Instance["state"] = createStore(() => ({}));
  // Kept over a retry, since a second store on the connection could roll back the first one's write.
  let opened: Started | undefined;

  async function open(): Promise<Started> {
    opened ??= await openData();
    await opened.queries.fetchQuery(overviewQuery(opened.context));
    return opened;
  }
  function start(): void {
    state.setState({}, true);
    Promise.all([open(), loadTypefaces()]).then(
      ([started]) => state.setState({ started }),
      (error: unknown) => state.setState({ error }),
    );
  }
  start();
  return { state, retry: () => state.getState().error !== undefined && start() };
}
