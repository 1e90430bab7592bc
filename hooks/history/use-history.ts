import { keepPreviousData, useInfiniteQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { showError } from "@/hooks/core/feedback";
import { useApp, useIsShowing } from "@/hooks/core/use-app";
import { useCommand } from "@/hooks/core/use-command";
import { useStored } from "@/hooks/core/use-stored";
import { exportVisits } from "@/lib/actions/visits";
import { visitPage, visitTotals, type Totals, type Visit, type VisitFilter, type VisitKey } from "@/lib/db/history";

export interface Visits {
  /** Undefined until the first page is there. */
  visits: Visit[] | undefined;
  error: Error | null;
  refetch(): void;
  loadMore(): void;
}

export function useVisits(filter: VisitFilter): Visits {
  const { store } = useApp();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: ["visits", filter],
    queryFn: ({ pageParam }) => store.read((db) => visitPage(db, filter, pageParam)),
    initialPageParam: null as VisitKey | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    subscribed: useIsShowing(),
  });
  const visits = useMemo(() => data?.pages.flatMap((page) => page.visits), [data]);
  return { visits, error, refetch, loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }) };
}

export const useTotals = (filter: VisitFilter): UseQueryResult<Totals> =>
  useStored(["totals", filter], (db) => visitTotals(db, filter));

export function useExport(filter: VisitFilter): () => void {
  const run = useCommand();
  return () =>
    run(async (context) => {
      // Not awaited: on iOS the share sheet may never report back.
      context.documents.share(await exportVisits(context, filter), "csv").catch(showError);
    });
}
