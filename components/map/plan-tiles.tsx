import { Image } from "expo-image";
import type { ReactElement } from "react";

import { useFileUri } from "@/hooks/core/use-file-uri";
import { project, TILE_PT, type MapView, type Size } from "@/lib/rules/map-view";
import type { Region } from "@/lib/rules/records";
import { areaHasTile, tilePath, wrapColumn } from "@/lib/rules/tiles";

interface Placed {
  path: string;
  left: number;
  top: number;
  side: number;
}

/** Beyond an area's top zoom, its last tiles are drawn larger. */
function tilesInView(region: Region, view: MapView, size: Size): Placed[] {
  const z = Math.min(region.maxZoom, Math.round(view.zoom));
  const side = TILE_PT * 2 ** (view.zoom - z);
  const middle = project(view);
  const [left, top] = [middle.x * 2 ** z * side - size.width / 2, middle.y * 2 ** z * side - size.height / 2];
  const placed: Placed[] = [];
  for (let x = Math.floor(left / side); x * side < left + size.width; x += 1) {
    for (let y = Math.floor(top / side); y * side < top + size.height; y += 1) {
      const tile = { z, x: wrapColumn(x, z), y };
      if (areaHasTile(region, tile))
        placed.push({ path: tilePath(region.id, tile), left: x * side - left, top: y * side - top, side });
    }
  }
  return placed;
}

function PlanTile({ path, left, top, side }: Placed): ReactElement | null {
  const uri = useFileUri(path);
  const style = { position: "absolute", left, top, width: side, height: side } as const;
  return uri ? <Image testID="plan-tile" source={{ uri }} cachePolicy="memory" style={style} /> : null;
}

export function PlanTiles({ regions, view, size }: { regions: Region[]; view: MapView; size: Size }): ReactElement[] {
  return regions
    .flatMap((region) => tilesInView(region, view, size))
    .map((tile) => <PlanTile key={tile.path} {...tile} />);
}
