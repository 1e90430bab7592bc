import { eq } from "drizzle-orm";

import { allRegions } from "@/lib/db/regions";
import { regions } from "@/lib/db/schema";
import { sizeText } from "@/lib/format";
import type { Bounds, Point } from "@/lib/rules/geometry";
import { TILE_PT } from "@/lib/rules/map-view";
import { regionRecord, type Region } from "@/lib/rules/records";
import { causeOf, refuse } from "@/lib/rules/refusal";
import { sampleLevel, type Measured } from "@/lib/rules/tile-sampling";
import type { TileSource } from "@/lib/rules/tile-source";
import {
  AREA_ZOOMS,
  MAX_AREA_BYTES,
  MAX_AREA_TILES,
  regionFolder,
  REGIONS_FOLDER,
  tileAt,
  tilePath,
  tilesOf,
} from "@/lib/rules/tiles";

import type { Context } from "./context";
import { createTileClient, DOWNLOAD_PATIENCE, inParallel, ONE_TRY, type Patience } from "./tile-client";

const TRIAL_ZOOM = 15;
// Leaves room for the database, so that a download cannot stop the next parking from being saved.
const SPARE_BYTES = 50_000_000;

const refuseAsTooLarge = (): never => refuse("area.tooLarge", { limit: sizeText(MAX_AREA_BYTES) });

/** Tries one tile. False means that the source answers, but has no map of that spot. */
export async function trySource(context: Context, source: TileSource, near: Point | null): Promise<boolean> {
  const tile = near ? tileAt(near, TRIAL_ZOOM) : { z: 0, x: 0, y: 0 };
  return (await createTileClient(context, source, new AbortController().signal, ONE_TRY)(tile)) !== null;
}

/** Measures a few tiles, since their size differs tenfold between sources, and between town and sea. */
export async function estimateArea(
  context: Context,
  source: TileSource,
  bounds: Bounds,
  stop: AbortController = new AbortController(),
): Promise<number> {
  const fetchTile = createTileClient(context, source, stop.signal, ONE_TRY);
  const area = { bounds, ...AREA_ZOOMS };
  if (tilesOf(area).count > MAX_AREA_TILES) refuseAsTooLarge();
  let [estimate, above] = [0, [] as Measured[]];
  for (let z = area.minZoom; z <= area.maxZoom; z += 1) {
    const level = sampleLevel(area, z, above).map((sample) => ({ ...sample, bytes: 0 }));
    await inParallel(level.length, stop, async (index) => {
      level[index]!.bytes = (await fetchTile(level[index]!.tile))?.bytes.length ?? 0;
    });
    estimate += level.reduce((sum, { standsFor, bytes }) => sum + standsFor * bytes, 0);
    above = level;
  }
  return Math.round(estimate);
}

export async function checkRoomForArea({ files }: Context, estimateBytes: number): Promise<void> {
  if (estimateBytes > MAX_AREA_BYTES) refuseAsTooLarge();
  const [needed, free] = [estimateBytes + SPARE_BYTES, await files.freeBytes()];
  if (needed > free) refuse("error.noRoom", { needed: sizeText(needed), free: sizeText(free) });
}

export async function addArea(context: Context, name: string, bounds: Bounds, estimateBytes: number): Promise<Region> {
  await checkRoomForArea(context, estimateBytes);
  const region = regionRecord.parse({
    ...{ id: context.newId(), name, bounds, ...AREA_ZOOMS, createdAt: context.clock.now() },
    ...{ gapZooms: [], tilePx: TILE_PT, credit: "", sizeBytes: 0, state: "downloading", failure: null },
  });
  await context.store.write((db) => db.insert(regions).values(region));
  return region;
}

const updateRegion = async ({ store }: Context, id: string, changes: Partial<Region>): Promise<void> =>
  void (await store.write((db) => db.update(regions).set(changes).where(eq(regions.id, id))));

/** Downloads an area, or tries it again. It ends ready and whole, or failed with its reason and no files. */
export function downloadArea(
  context: Context,
  { id, bounds }: Region,
  source: TileSource,
  onProgress: (share: number) => void,
  patience: Patience = DOWNLOAD_PATIENCE,
): Promise<void> {
  if (context.downloads.has(id)) return Promise.resolve();
  const stop = new AbortController();

  async function fetchAll(): Promise<void> {
    const fetchTile = createTileClient(context, source, stop.signal, patience);
    const tiles = tilesOf({ bounds, ...AREA_ZOOMS });
    if (tiles.count > MAX_AREA_TILES) refuseAsTooLarge();
    await updateRegion(context, id, { state: "downloading", failure: null });
    const found = { sizeBytes: 0, tilePx: TILE_PT, minZoom: Infinity, maxZoom: 0 };
    let done = 0;
    await inParallel(tiles.count, stop, async (index) => {
      const tile = tiles.at(index);
      const image = await fetchTile(tile);
      if (image) {
        found.sizeBytes += image.bytes.length;
        // The limit is on the estimate, which can be out by half.
        if (found.sizeBytes > 2 * MAX_AREA_BYTES) refuseAsTooLarge();
        found.tilePx = image.width;
        [found.minZoom, found.maxZoom] = [Math.min(found.minZoom, tile.z), Math.max(found.maxZoom, tile.z)];
        await context.files.write(tilePath(id, tile), image.bytes);
      }
      onProgress((done += 1) / tiles.count);
    });
    if (found.sizeBytes === 0) refuse("area.noTiles");
    await updateRegion(context, id, { ...found, credit: source.credit, state: "ready" });
  }

  const running = fetchAll()
    .catch(async (error: unknown) => {
      await context.files.remove(regionFolder(id));
      await updateRegion(context, id, { state: "failed", sizeBytes: 0, failure: causeOf(error) });
    })
    .finally(() => context.downloads.delete(id));
  context.downloads.set(id, {
    async stop() {
      stop.abort();
      await running.catch(() => undefined);
    },
  });
  return running;
}

/** Also cancels the area's download. */
export async function deleteArea(context: Context, id: string): Promise<void> {
  await context.downloads.get(id)?.stop();
  await context.store.write((db) => db.delete(regions).where(eq(regions.id, id)));
  await context.files.remove(regionFolder(id));
}

export async function stopDownloads({ downloads }: Context): Promise<void> {
  await Promise.all([...downloads.values()].map((download) => download.stop()));
}

/** Fails the downloads that the last run left unfinished, and removes all tiles but those of ready areas. */
export async function sweepAreas(context: Context): Promise<void> {
  const folders = await context.files.list(REGIONS_FOLDER);
  const all = await context.store.read(allRegions);
  const isIdle = (id: string): boolean => !context.downloads.has(id);
  for (const { id } of all.filter((region) => region.state === "downloading" && isIdle(region.id))) {
    await updateRegion(context, id, { state: "failed", failure: { key: "area.interrupted", values: {} } });
  }
  for (const id of folders.filter(isIdle)) {
    if (all.find((region) => region.id === id)?.state !== "ready") await context.files.remove(regionFolder(id));
  }
}
