import type { Bounds, Point } from "./geometry";
import { project } from "./map-view";
import type { Region } from "./records";

export interface Tile {
  z: number;
  x: number;
  y: number;
}
export type Area = Pick<Region, "bounds" | "minZoom" | "maxZoom">;

export const AREA_ZOOMS = { minZoom: 12, maxZoom: 17 };
export const MAX_AREA_BYTES = 500_000_000;
/** Each tile is a request and a file, however small it is. */
export const MAX_AREA_TILES = 120_000;

export function tileAt(point: Point, z: number): Tile {
  const { x, y } = project(point);
  const index = (share: number): number => Math.min(2 ** z - 1, Math.floor(share * 2 ** z));
  return { z, x: index(x), y: index(y) };
}

export const wrapColumn = (x: number, z: number): number => ((x % 2 ** z) + 2 ** z) % 2 ** z;

function tileBlock({ n, s, e, w }: Bounds, z: number): Tile & { columns: number; rows: number } {
  const [first, last] = [tileAt({ lat: n, lng: w }, z), tileAt({ lat: s, lng: e }, z)];
  const columns = Math.min(2 ** z, last.x - first.x + 1 + (w > e ? 2 ** z : 0));
  return { ...first, columns, rows: last.y - first.y + 1 };
}

/** An area's tiles by number, so that a huge area can be counted and sampled without being listed. */
export function tilesOf({ bounds, minZoom, maxZoom }: Area): { count: number; at(index: number): Tile } {
  const blocks = Array.from({ length: maxZoom - minZoom + 1 }, (_, level) => tileBlock(bounds, minZoom + level));
  return {
    count: blocks.reduce((sum, block) => sum + block.columns * block.rows, 0),
    at(index) {
      let rest = index;
      for (const { z, x, y, columns, rows } of blocks) {
        if (rest < columns * rows) return { z, x: wrapColumn(x + Math.floor(rest / rows), z), y: y + (rest % rows) };
        rest -= columns * rows;
      }
      throw new RangeError(`No tile ${index} in the area`);
    },
  };
}

export function areaHasTile(area: Area, { z, x, y }: Tile): boolean {
  if (z < area.minZoom || z > area.maxZoom) return false;
  const block = tileBlock(area.bounds, z);
  return wrapColumn(x - block.x, z) < block.columns && y >= block.y && y < block.y + block.rows;
}

export const REGIONS_FOLDER = "regions";
export const regionFolder = (regionId: string): string => `${REGIONS_FOLDER}/${regionId}`;

/** No extension, which is the layout that react-native-maps reads. */
export const tilePath = (regionId: string, { z, x, y }: Tile): string => `${regionFolder(regionId)}/${z}/${x}/${y}`;

/** The width of a whole PNG or JPEG, or null for anything else, such as an error page or half an image. */
export function imageWidth(bytes: Uint8Array): number | null {
  if (bytes.length < 32) return null;
  const data = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [PNG, IEND, JPEG_START, JPEG_END] = [0x89504e47, 0x49454e44, 0xffd8, 0xffd9];
  if (data.getUint32(0) === PNG) return data.getUint32(bytes.length - 8) === IEND ? data.getUint32(16) : null;
  if (data.getUint16(0) !== JPEG_START || data.getUint16(bytes.length - 2) !== JPEG_END) return null;
  for (let at = 2; at + 9 < bytes.length; at += 2 + data.getUint16(at + 2)) {
    const isFrameHeader = data.getUint16(at) >= 0xffc0 && data.getUint16(at) <= 0xffc2;
    if (isFrameHeader) return data.getUint16(at + 7);
  }
  return null;
}
