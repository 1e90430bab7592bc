import { button, confirm, field, openTab, setMapSource, tap } from "@/scripts/drive";

import { expect, launch, park, shown, test, text } from "../support/browser";
import { startTileServer } from "../support/tile-server";

test("with no source there is a grid and a scale, and the app says how to get one", async ({ page }) => {
  await launch(page);
  await expect(page.locator(".map-grid .leaflet-tile").first()).toBeVisible();
  await expect(text(page, "50 m")).toBeVisible();
  await tap(page, "Add a map source");
  await expect(text(page, /Get one from a map provider/)).toBeVisible();
});

test("a map source is tried, and what is wrong with it is said", async ({ page, allowedErrors }) => {
  allowedErrors.push(/status of 40[34]/);
  const server = await startTileServer(({ url }, response) => {
    const status = Number(url.split("=")[1]);
    return status && response.writeHead(status).end("<html>Not a tile, but a page about one</html>");
  });
  await launch(page);
  await tap(page, "Add a map source");
  for (const [address, cause] of [
    [`${server.url}/tiles.png`, /lacks \{z\}, \{x\}, \{y\}/],
    ["https://tile.openstreetmap.org/{z}/{x}/{y}.png", /forbid downloading/],
    [`${server.url}/{z}/{x}/{y}?status=403`, /Check the key/],
    [`${server.url}/{z}/{x}/{y}?status=200`, /other than a PNG or JPEG/],
    [`${server.url}/{z}/{x}/{y}?status=404`, /has no tile at the spot/],
  ]) {
    await field(page, "Tile address").fill(address);
    await tap(page, "Save");
    await expect(text(page, cause)).toBeVisible();
  }
  await field(page, "Tile address").fill(` ${server.url}/{Z}/{X}/{Y}.png `);
  await field(page, "Credit line").fill("<i>Maps</i>");
  await tap(page, "Save");
  await expect(text(page, "<i>Maps</i>")).toBeVisible();
  await expect(page.locator("img.leaflet-tile-loaded").first()).toBeVisible();
  await page.close();
  await server.close();
});

test("an area is refused when too large, fails and is retried, shows alone, and is deleted", async ({
  page,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 403/);
  let isRefusing = false;
  const server = await startTileServer((_, response) => isRefusing && response.writeHead(403).end());
  await launch(page);
  await park(page);
  await setMapSource(page, server.source.url, server.source.credit);
  await tap(page, /^Offline maps/, "Add area", ...Array(7).fill("Zoom out"));
  await expect(text(page, /too large. The limit is 500 MB/)).toBeVisible();
  await expect(button(page, "Download")).toBeDisabled();
  await tap(page, "Recentre", "Zoom in");
  await expect(page.getByTestId("area-estimate")).toHaveText(/\d+ kB/);

  isRefusing = true;
  await tap(page, "Download");
  await expect(page.getByTestId("area-row")).toContainText(/Failed.*Check the key/);
  isRefusing = false;
  await tap(page, "Download again");
  await expect(text(page, /Storage used: [1-9]\d* kB/)).toBeVisible();

  await page.getByRole("switch", { name: "Show only downloaded areas" }).click();
  await openTab(page, "home");
  const tiles = shown(page, "map").locator("img.leaflet-tile-loaded");
  await expect(tiles.and(page.locator("[src^='blob:']")).first()).toBeVisible();
  await expect(tiles.and(page.locator("[src^='http']"))).toHaveCount(0);

  await openTab(page, "settings");
  await tap(page, /^Offline maps/, "Delete: Area 1");
  await confirm(page);
  await expect(text(page, "No areas yet")).toBeVisible();
  await server.close();
});
