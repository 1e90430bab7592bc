import L from "leaflet";

import type { FileStore } from "@/lib/device/files.types";
import { ZOOM } from "@/lib/rules/map-view";
import type { Region } from "@/lib/rules/records";
import { areaHasTile, tilePath } from "@/lib/rules/tiles";

import type { MapLayers } from "./map-surface.types";

// Most sources end here, and beyond it their last tiles are enlarged.
const SOURCE_MAX_ZOOM = 18;

function regionLayer(region: Region, files: Pick<FileStore, "link">): L.GridLayer {
  const RegionLayer = L.GridLayer.extend({
    createTile(tile: L.Coords, done: L.DoneCallback): HTMLElement {
      const image = Object.assign(new Image(), { alt: "" });
      const linking = areaHasTile(region, tile) ? files.link(tilePath(region.id, tile)) : Promise.resolve(null);
      linking
        .then(async (link) => {
          if (!link) throw new Error("Not in this area");
          image.src = link.uri;
          await image.decode().finally(link.release);
        })
        .then(
          () => done(undefined, image),
          (error: Error) => done(error, image),
        );
      return image;
    },
  }) as typeof L.GridLayer;
  return new RegionLayer({
    minZoom: region.minZoom,
    maxNativeZoom: region.maxZoom,
    zIndex: 2,
    className: "map-picture map-region",
  });
}

/** From the bottom up: grid, downloaded areas, source. A tile that fails stays hidden, and what is under it shows. */
export function tileLayers(
  { regions, source, isOfflineOnly }: MapLayers,
  files: Pick<FileStore, "link">,
): L.LayerGroup {
  const layers = [
    new L.GridLayer({ zIndex: 1, className: "map-grid" }),
    ...regions.map((region) => regionLayer(region, files)),
  ];
  if (source && !isOfflineOnly) {
    layers.push(
      L.tileLayer(source.url, {
        maxZoom: ZOOM.max,
        maxNativeZoom: SOURCE_MAX_ZOOM,
        zIndex: 3,
        className: "map-picture",
      }),
    );
  }
  return L.layerGroup(layers);
}
