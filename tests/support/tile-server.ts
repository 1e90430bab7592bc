import { listen } from "@/scripts/static-server";

import { TILE } from "./tile";

/** A loopback tile server. `misbehave` answers a request itself by returning true. */
export async function startTileServer(misbehave = () => false) {
  const requests = [];
  const server = await listen((request, response) => {
    requests.push({ url: request.url, at: Date.now() });
    if (!misbehave(request, response, requests.length)) response.setHeader("content-type", "image/png").end(TILE);
  });
  return { ...server, requests, source: { url: `${server.url}/{z}/{x}/{y}.png?key=SECRET`, credit: "© Test maps" } };
}

export function tileOf({ url }) {
  const [z, x, y] = url.match(/\d+/g).map(Number);
  return { z, x, y };
}
