import { useQuery } from "@tanstack/react-query";

import { useApp } from "@/hooks/core/use-app";
import { plainPath } from "@/lib/device/phone-files";
import { gridPng } from "@/lib/rules/grid-png";
import { regionFolder } from "@/lib/rules/tiles";

export const regionTilesPath = (regionId: string): string => plainPath(regionFolder(regionId));

/** The path of one grid tile in the theme's colours, once it is written. */
export function useGridTile(isWanted: boolean, { raised, line }: { raised: string; line: string }): string | null {
  const { files } = useApp();
  const { data } = useQuery({
    queryKey: ["grid tile", raised, line],
    enabled: isWanted,
    staleTime: "static",
    async queryFn() {
      const path = `grid/${raised.slice(1)}.png`;
      await files.write(path, gridPng(raised, line));
      return plainPath(path);
    },
  });
  return (isWanted && data) || null;
}
