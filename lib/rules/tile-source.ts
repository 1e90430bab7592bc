import { MAX_LENGTH } from "./records";
import { refuse } from "./refusal";
import { readText } from "./text";
import type { Tile } from "./tiles";

/** The address can hold a key, so it goes into no message and no backup. */
export interface TileSource {
  url: string;
  credit: string;
}

const PLACEHOLDERS: Record<string, string> = {
  z: "{z}",
  zoom: "{z}",
  x: "{x}",
  y: "{y}",
  s: "a",
  r: "",
  ratio: "",
};

function hostOf(url: string): string {
  try {
    return new URL(url).hostname.replace(/\.$/, "");
  } catch {
    return refuse("source.notAddress");
  }
}

/** An address as people paste it, made into a plain {z}/{x}/{y} template. */
export function readTileSource(typedUrl: string, typedCredit: string): TileSource {
  const pasted = (readText(typedUrl, MAX_LENGTH.url - 10) ?? refuse("source.notAddress"))
    .replace(/\s+/g, "")
    .replace(/^["'<]|["'>]$/g, "")
    .replace(/%7B/gi, "{")
    .replace(/%7D/gi, "}")
    .replace(/\$?\{([^}]*)\}/g, (_, name: string) => PLACEHOLDERS[name.toLowerCase()] ?? refuse("source.unfilled"));
  const url = pasted.includes("://") ? pasted.replace(/^\w+:/, (scheme) => scheme.toLowerCase()) : `https://${pasted}`;
  if (!/^https?:\/\//.test(url)) refuse("source.notAddress");
  const host = hostOf(url);
  const missing = ["{z}", "{x}", "{y}"].filter((placeholder) => !url.includes(placeholder));
  if (missing.length > 0) refuse("source.missing", { missing: missing.join(", ") });
  return { url, credit: readText(typedCredit, MAX_LENGTH.credit) ?? `© ${host}` };
}

export function checkAllowsDownloads(source: TileSource): void {
  if (/(^|\.)(openstreetmap|osm)\.org$/i.test(hostOf(source.url))) refuse("source.forbidsDownloads");
}

export const tileUrl = (source: TileSource, tile: Tile): string =>
  source.url.replace(/\{([zxy])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
