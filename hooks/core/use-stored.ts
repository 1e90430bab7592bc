import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Db } from "@/lib/db/store";

import { useApp, useIsShowing } from "./use-app";

/** For a detail screen's record, which goes with the screen, so that a form never opens on old values. */
export const ONE_RECORD = { gcTime: 0, placeholderData: undefined };

/** A database read that runs again after every write, while its screen shows. The key must hold all that it reads by. */
export function useStored<T>(
  queryKey: unknown[],
  read: (db: Db) => Promise<T>,
  options?: Partial<typeof ONE_RECORD>,
): UseQueryResult<T> {
  const { store } = useApp();
  return useQuery({
    queryKey,
    queryFn: () => store.read(read),
    placeholderData: keepPreviousData,
    subscribed: useIsShowing(),
    ...options,
  });
}
