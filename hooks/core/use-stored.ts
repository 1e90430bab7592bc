import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Db } from "@/lib/db/store";

import { useApp, useIsShowing } from "./use-app";

/** A database read that runs again after every write, while its screen shows. The key must hold all that it reads by. */
export function useStored<T>(queryKey: unknown[], read: (db: Db) => Promise<T>): UseQueryResult<T> {
  const { store } = useApp();
  return useQuery({
    queryKey,
    queryFn: () => store.read(read),
    placeholderData: keepPreviousData,
    subscribed: useIsShowing(),
  });
}
