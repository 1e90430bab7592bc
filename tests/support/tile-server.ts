import { gridPng } from "@/lib/rules/grid-png";
import { listen } from "@/scripts/static-server";

export const TILE = gridPng("#CDE6C7", "#3A7D44");

/** A loopback tile server. `misbehave` answers a request itself by returning true. */
export async function startTileServer(misbehave = () => false) {
  const requests = [];
  const server = await listen((request, response) => {
    requests.push({ url: request.url, at: Date.now() });
    if (!misbehave(request, response, requests.length)) response.setHeader("content-type", "image/png").end(TILE);
  });
  return { ...server, requests, source: { url: `${server.url}/{z}/{x}/{y}.png?key=SECRET`, credit: "© Test maps" } };
}
