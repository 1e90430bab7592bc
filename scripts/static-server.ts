import http from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

export interface Served {
  url: string;
  close(): Promise<void>;
}

/** Listens on loopback only. Port 0 takes any free one. */
export function listen(handler: http.RequestListener, port: number = 0): Promise<Served> {
  const server = http.createServer((request, response) => {
    // The app reads tiles from another port.
    response.setHeader("Access-Control-Allow-Origin", "*");
    handler(request, response);
  });
  function close(): Promise<void> {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(() => resolve()));
  }
  return new Promise((resolve, reject) => {
    server.on("error", reject).listen(port, "127.0.0.1", () => {
      resolve({ url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close });
    });
  });
}

export const serveFolder = (folder: string, port?: number): Promise<Served> =>
  listen(sirv(folder, { etag: true }), port);
